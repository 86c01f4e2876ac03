import { useRef, useState } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type TextStyle,
} from 'react-native';
import type { Entry } from '../core/keypad/entry';
import { FormulaText } from './FormulaText';
import { styles, windowOf } from './styles/FormulaWindow.styles';

interface Props {
  entry: Entry;
  errorAt?: number | null;
  textStyle: TextStyle;
  /** It takes this many lines, grows to three, and scrolls beyond. */
  lines: number;
  testID: string;
}

/** The formula being typed, scrolled so that its caret is in view. */
export function FormulaWindow({
  entry,
  errorAt,
  textStyle,
  lines,
  testID,
}: Props) {
  const { formula, caret, phase } = entry;
  const scroll = useRef<ScrollView>(null);
  const [overflows, setOverflows] = useState(false);
  const { lineHeight = 0 } = textStyle;
  const frame = windowOf(lineHeight, lines);
  const atEnd = caret >= formula.length;

  const showEnd = () => scroll.current?.scrollToEnd({ animated: false });
  const showCaret = ({ nativeEvent }: LayoutChangeEvent) =>
    scroll.current?.scrollTo({
      y: nativeEvent.layout.height - 2 * lineHeight,
      animated: false,
    });

  return (
    <ScrollView
      ref={scroll}
      nestedScrollEnabled
      testID={`${testID}-window`}
      tabIndex={overflows ? 0 : -1}
      style={frame}
      contentContainerStyle={styles.content}
      onContentSizeChange={(_, height) => {
        setOverflows(height > frame.maxHeight + 1);
        if (atEnd) {
          showEnd();
        }
      }}
    >
      <FormulaText
        testID={testID}
        formula={formula}
        caret={phase === 'finished' ? undefined : caret}
        errorAt={errorAt}
        style={textStyle}
      />
      {overflows && (
        // Unseen, and as tall as the text up to the caret: that gives its line.
        <View
          aria-hidden
          key={String(atEnd)}
          style={styles.ruler}
          onLayout={atEnd ? showEnd : showCaret}
        >
          {!atEnd && (
            <FormulaText formula={formula.slice(0, caret)} style={textStyle} />
          )}
        </View>
      )}
    </ScrollView>
  );
}
