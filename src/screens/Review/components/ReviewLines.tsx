import { useMountedRows } from '../../../components/layout/listWindow';
import type { LineChange } from '../../../core/merge/changes';
import type { Content } from '../../../core/replay/model';
import { presentLine } from '../../../core/results/present';
import { numberStyle } from '../../../services/device/region';
import { ReviewLine } from './ReviewLine';

export function ReviewLines({
  after,
  changes,
}: {
  after: Content;
  changes: LineChange[];
}) {
  const mounted = useMountedRows(after.people.length);
  return after.lines
    .slice(0, mounted)
    .map((line, index) => (
      <ReviewLine
        key={line.id}
        line={line}
        index={index}
        shown={presentLine(after, index, numberStyle)}
        change={changes[index]!}
      />
    ));
}
