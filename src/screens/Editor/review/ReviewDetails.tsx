import { Panel } from '../../../components/layout/Panel';
import { BothSides } from './BothSides';
import { ReviewedLines } from './ReviewedLines';
import type { Reviewing } from './useReview';

/** What the lines themselves cannot show. */
export function ReviewDetails({ review, changes }: Reviewing) {
  return (
    <>
      <ReviewedLines title="Removed" lines={changes?.removed ?? []} />
      {review && review.kept.length > 0 && (
        <Panel padded title="Changed here since, and kept">
          {review.kept.map(({ key, ...contrast }) => (
            <BothSides key={key} {...contrast} />
          ))}
        </Panel>
      )}
      <ReviewedLines
        title="Different after APPLY"
        lines={review?.outcome ?? []}
      />
    </>
  );
}
