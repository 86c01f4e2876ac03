import { useMemo, useState, type ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { formulaSpans } from '../../core/display/spans';
import { caretAt, caretPlace, wrapSpans } from '../../core/display/wrap';
import type { Entry } from '../../core/keypad/entry';
import { selectionStart } from '../../core/keypad/operand';
import { useSize } from '../../hooks/useSize';
import { numberStyle } from '../../services/device/region';
import { FormulaFrame, FrameContent } from './FormulaFrame';
import { FormulaLine } from './FormulaLine';
import { HiddenLines } from './HiddenLines';
import { LEFT_MARGIN } from './styles/FormulaWindow.styles';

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
  /** Stands below the formula. A drag on it scrolls too, for a single line is too thin to hit. */
  children?: ReactNode;
}

/** The lines that fit of the formula being typed. Every key brings its caret into view. */
export function FormulaWindow({
  entry,
  errorAt,
  textStyle,
  maxLines,
  style,
  testID,
  onCaret,
  children,
}: Props) {
  const { fontSize = 1, lineHeight = 1 } = textStyle;
  const [size, measured] = useSize(UNMEASURED);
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

  // A drag holds for the entry that it was made on, and the next key ends it.
  const [scroll, setScroll] = useState<{ top: number; dragged?: Entry }>({
    top: 0,
  });
  const { line: caretLine } = caretPlace(lines);
  const top = Math.min(
    hidden,
    scroll.dragged === entry
      ? scroll.top
      : Math.min(caretLine, Math.max(scroll.top, caretLine + 1 - shown)),
  );
  if (top !== scroll.top) {
    setScroll({ top });
  }

  const onDrag = useLatestCallback((step: number) =>
    setScroll(old => ({
      top: Math.max(0, Math.min(hidden, old.top - step)),
      dragged: entry,
    })),
  );
  const onHold = useLatestCallback(({ x, y }: { x: number; y: number }) =>
    onCaret(
      caretAt(entry.formula, numberStyle, width, {
        line: top + Math.floor(y / lineHeight),
        fromRight: (size.width - x) / fontSize,
      }),
    ),
  );

  const content = {
    lines: lines
      .slice(top, top + shown)
      .map((spans, index) => (
        <FormulaLine key={top + index} spans={spans} style={textStyle} />
      )),
    margin: hidden > 0 && <HiddenLines above={top} below={hidden - top} />,
    below: children,
  };
  return (
    <FrameContent value={content}>
      <FormulaFrame
        testID={testID}
        style={style}
        measured={measured}
        onDrag={onDrag}
        onHold={onHold}
      />
    </FrameContent>
  );
}
