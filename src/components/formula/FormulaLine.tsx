import { memo } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import type { Span } from '../../core/display/spans';
import { useStyles } from './styles/FormulaText.styles';

interface Props {
  spans: Span[];
  style: TextStyle;
}

const sameLine = (a: Props, b: Props) =>
  a.style === b.style &&
  a.spans.length === b.spans.length &&
  a.spans.every(
    ({ kind, text }, index) =>
      kind === b.spans[index]?.kind && text === b.spans[index].text,
  );

/** One line of the formula being typed. The caret takes no room in it. */
export const FormulaLine = memo(({ spans, style }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.line, { height: style.lineHeight }]}>
      {spans.map(({ kind, text }, index) =>
        kind === 'caret' ? (
          <View key={index} testID={kind} style={styles.caret} />
        ) : (
          <Text
            key={index}
            testID={kind === 'plain' ? undefined : kind}
            allowFontScaling={false}
            style={[style, styles.figures, styles[kind]]}
          >
            {text}
          </Text>
        ),
      )}
    </View>
  );
}, sameLine);
