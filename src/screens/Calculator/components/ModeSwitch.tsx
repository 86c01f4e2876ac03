import { View } from 'react-native';
import {
  SegmentedControl,
  type Segment,
} from '../../../components/buttons/SegmentedControl';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import type { Mode } from '../../../core/settings';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectHasConverter } from '../../../store/purchases/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Calculator.styles';

/** In a corner, it leaves the top of the screen to the display beside it. */
export function ModeSwitch({ inCorner }: { inCorner: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const layout = useLayout();
  const mode = useAppSelector(state => state.settings.mode);
  const hasConverter = useAppSelector(selectHasConverter);
  const modes: Segment<Mode>[] = [
    { value: 'basic', label: 'Basic' },
    { value: 'scientific', label: 'Sci', name: 'Scientific' },
    { value: 'tip', label: 'Tip' },
    { value: 'compare', label: 'Compare' },
    { value: 'convert', label: 'Convert', locked: !hasConverter },
  ];
  return (
    <View style={inCorner ? [styles.cornerModes, layout.modes] : styles.modes}>
      <TextScaleLimit max={layout.maxModeTextScale}>
        <SegmentedControl
          name="Mode"
          segments={modes}
          value={mode}
          onChange={chosen => dispatch(settingsChanged({ mode: chosen }))}
        />
      </TextScaleLimit>
    </View>
  );
}
