import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ScrollView, View, type TextStyle, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Entry } from '../core/keypad/entry';
import { selectionStart } from '../core/keypad/operand';
import { formulaSpans } from '../core/keypad/spans';
import { caretAt, caretPlace, wrapSpans } from '../core/keypad/wrap';
import { useHold } from '../hooks/useGestures';
import { useSize } from '../hooks/useSize';
import { numberStyle } from '../services/region';
import { FormulaLine } from './FormulaLine';
import { HiddenLines } from './HiddenLines';
import { LEFT_MARGIN, styles } from './styles/FormulaWindow.styles';

const UNMEASURED = { width: Infinity, height: 0 };

interface Props {
  entry: Entry;
  errorAt?: number | null;
  textStyle: TextStyle;
  /** It grows to this many lines. Without it, it shows as many as `style` gives room for. */
  maxLines?: number;
  style?: ViewStyle;
  testID: string;
  onCaret(caret: number): void;
}

/** The formula being typed. Every key scrolls its caret into view. */
export function FormulaWindow({
  entry,
  errorAt,
  textStyle,
  maxLines,
  style,
  testID,
  onCaret,
}: Props) {
  const { fontSize = 1, lineHeight = 1 } = textStyle;
  const [size, measured] = useSize(UNMEASURED);
  const scroll = useRef<ScrollView>(null);
  const [scrolledPast, setScrolledPast] = useState(0);
  const width = (size.width - LEFT_MARGIN) / fontSize;

  const lines = useMemo(() => {
    const marks = {
      caret: entry.phase === 'finished' ? undefined : entry.caret,
      selectedFrom: selectionStart(entry),
      errorAt,
    };
    return wrapSpans(formulaSpans(entry.formula, numberStyle, marks), width);
  }, [entry, errorAt, width]);
  const room = maxLines ?? Math.max(1, Math.floor(size.height / lineHeight));
  const shown = Math.min(room, lines.length);
  const hidden = lines.length - shown;
  const above = Math.min(scrolledPast, hidden);

  const showCaret = () => {
    const { line } = caretPlace(lines);
    const top = Math.min(line, Math.max(above, line + 1 - shown));
    if (hidden > 0) {
      scroll.current?.scrollTo({ y: top * lineHeight, animated: false });
    }
    setScrolledPast(top);
  };
  const afterKey = useEffectEvent(showCaret);
  useLayoutEffect(() => afterKey(), [lines, shown]);

  const hold = useHold(({ x, y }) =>
    onCaret(
      caretAt(entry.formula, numberStyle, width, {
        line: Math.floor(y / lineHeight),
        fromRight: (size.width - x) / fontSize,
      }),
    ),
  );

  return (
    <View {...measured} style={[styles.window, style]}>
      <View style={{ height: shown * lineHeight }}>
        <ScrollView
          ref={scroll}
          testID={`${testID}-window`}
          tabIndex={hidden > 0 ? 0 : -1}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setScrolledPast(
              Math.max(0, Math.round(nativeEvent.contentOffset.y / lineHeight)),
            )
          }
        >
          <GestureDetector gesture={hold} touchAction="pan-y">
            <View collapsable={false} testID={testID}>
              {lines.map((spans, index) => (
                <FormulaLine key={index} spans={spans} style={textStyle} />
              ))}
            </View>
          </GestureDetector>
        </ScrollView>
        {hidden > 0 && <HiddenLines above={above} below={hidden - above} />}
      </View>
    </View>
  );
}
