import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import { Spread } from '../../../components/Row';
import { Txt, type Tone } from '../../../components/Txt';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSidewaysDrag, useTaps } from '../../../hooks/useGestures';
import {
  clearMemory,
  copyDisplay,
  pasteDisplay,
  pressKey,
} from '../../../store/calculatorActions';
import { useStyles } from '../styles/Display.styles';
import { KeyboardActions, type NamedAction } from './KeyboardActions';
import { MemoryLights } from './MemoryLights';

/** Tap copies, double tap pastes, and a sideways drag moves the caret. */
function useDisplayGestures() {
  const dispatch = useAppDispatch();
  const taps = useTaps(
    () => dispatch(copyDisplay()),
    () => dispatch(pasteDisplay()),
  );
  const drag = useSidewaysDrag(way => dispatch(pressKey(way)));
  return useCompetingGestures(drag, taps);
}

interface Props {
  caption?: string;
  /** The formula and the digits, which a screen reader reads as `words`. */
  main: ReactNode;
  words: string;
  sub?: ReactNode;
}

export function Display({ caption, main, words, sub }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const actions = useMemo(
    (): NamedAction[] => [
      {
        name: 'copy',
        label: 'Copy result',
        run: () => dispatch(copyDisplay()),
      },
      { name: 'paste', label: 'Paste', run: () => dispatch(pasteDisplay()) },
      {
        name: 'forget',
        label: 'Clear memory',
        run: () => dispatch(clearMemory()),
      },
    ],
    [dispatch],
  );
  return (
    <View style={styles.display}>
      <Spread>
        <MemoryLights />
        {caption && (
          <Txt variant="overline" tone="lcdMuted">
            {caption}
          </Txt>
        )}
      </Spread>
      <Touchable words={words} actions={actions}>
        {main}
      </Touchable>
      {sub && <View style={styles.sub}>{sub}</View>}
      <KeyboardActions actions={actions} />
    </View>
  );
}

function Touchable({
  words,
  actions,
  children,
}: {
  words: string;
  actions: NamedAction[];
  children: ReactNode;
}) {
  return (
    <GestureDetector gesture={useDisplayGestures()} touchAction="pan-y">
      <View
        accessible
        testID="display"
        role="group"
        aria-label={words}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(action => action.name === nativeEvent.actionName)?.run()
        }
        style={useStyles().main}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** A labelled number on the sub-display. */
export function Reading({
  label,
  value,
  tone = 'lcdInk',
}: {
  label: string;
  value: string;
  tone?: Tone;
}) {
  return (
    <View accessible style={useStyles().reading}>
      <Txt variant="overline" tone="lcdMuted">
        {label}
      </Txt>
      <Txt testID={label} variant="figure" tone={tone}>
        {value}
      </Txt>
    </View>
  );
}
