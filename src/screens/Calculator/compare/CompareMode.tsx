import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { Notice } from '../../../components/messages/Notice';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { isEqual } from '../../../core/equal';
import { comparePrices } from '../../../core/money/compare';
import { blankCompareForm } from '../../../core/money/forms';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { compareChanged } from '../../../store/calculator/formsSlice';
import { toastShown } from '../../../store/ui/slice';
import { useStyles } from '../styles/Calculator.styles';
import { readItem, SIDES, verdictOf } from './items';
import { ProductCard } from './ProductCard';

/** Larger, it would leave the fields no room on a small phone. */
const VERDICT_TEXT_SCALE = 1.3;

/** The verdict stays in view while the fields scroll. */
export function CompareMode() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const form = useAppSelector(state => state.forms.compare);
  const [a, b] = [readItem(form.A), readItem(form.B)];
  const comparison = a && b && comparePrices(a, b);
  const verdict = verdictOf(comparison);
  useAnnouncement(comparison && verdict);

  function clear() {
    dispatch(compareChanged(blankCompareForm));
    dispatch(toastShown('Cleared', compareChanged(form)));
  }

  return (
    <>
      <TextScaleLimit max={VERDICT_TEXT_SCALE}>
        <View style={styles.notice}>
          <Notice
            icon="scale-balance"
            message={verdict}
            action={
              <View>
                <TextButton
                  look="bare"
                  label="Clear"
                  disabled={isEqual(form, blankCompareForm)}
                  onPress={clear}
                />
              </View>
            }
          />
        </View>
      </TextScaleLimit>
      <ScrollPage>
        {SIDES.map(side => (
          <ProductCard
            key={side}
            side={side}
            form={form}
            comparison={comparison}
          />
        ))}
      </ScrollPage>
    </>
  );
}
