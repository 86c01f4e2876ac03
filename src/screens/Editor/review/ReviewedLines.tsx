import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { ThemedText } from '../../../components/text/ThemedText';
import type { DescribedLine } from '../../../core/merge/changes';
import { plainText } from '../../../core/text';

export function ReviewedLines({
  title,
  lines,
}: {
  title: string;
  lines: DescribedLine[];
}) {
  return lines.length > 0 ? (
    <Panel title={title}>
      {lines.map(({ id, label, name, wording, result }) => (
        <ListRow
          key={id}
          title={label || name}
          detail={plainText(wording)}
          end={<ThemedText variant="figure">{result}</ThemedText>}
        />
      ))}
    </Panel>
  ) : null;
}
