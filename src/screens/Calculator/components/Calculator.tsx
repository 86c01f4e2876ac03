import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { StorageNotice } from '../../../components/messages/StorageNotice';
import { Toast } from '../../../components/messages/Toast';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { useSize } from '../../../hooks/useSize';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasConverter } from '../../../store/purchases/selectors';
import { useTheme } from '../../../theme/theme';
import { CompareMode } from '../compare/CompareMode';
import { ConverterOffer } from '../convert/ConverterOffer';
import { ConvertMode } from '../convert/ConvertMode';
import { calculatorLayout, LayoutContext } from '../layout';
import { useStyles } from '../styles/Calculator.styles';
import { GuideOffer } from '../tip/GuideOffer';
import { TipMode } from '../tip/TipMode';
import { FormulaMode } from './FormulaMode';
import { ModeSwitch } from './ModeSwitch';

/** The chosen mode, laid out for the room that there is. */
export const Calculator = memo(() => {
  const styles = useStyles();
  const theme = useTheme();
  const mode = useAppSelector(state => state.settings.mode);
  const hasConverter = useAppSelector(selectHasConverter);
  const [area, measured] = useSize(theme.viewport);
  const layout = useMemo(() => calculatorLayout(area, theme), [area, theme]);
  const hasKeypad = mode !== 'compare' && (mode !== 'convert' || hasConverter);
  return (
    <LayoutContext value={layout}>
      <View {...measured} style={styles.fill}>
        <ModeSwitch inCorner={hasKeypad && layout.sideBySide} />
        {hasKeypad ? (
          <TextScaleLimit max={layout.maxTextScale}>
            {mode === 'tip' && <TipMode />}
            {mode === 'convert' && <ConvertMode />}
            {(mode === 'basic' || mode === 'scientific') && (
              <FormulaMode scientific={mode === 'scientific'} />
            )}
          </TextScaleLimit>
        ) : (
          <>
            <StorageNotice style={styles.notice} />
            {mode === 'compare' ? <CompareMode /> : <ConverterOffer />}
            <Toast />
          </>
        )}
      </View>
      <GuideOffer />
    </LayoutContext>
  );
});
