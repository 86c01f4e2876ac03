import { memo } from 'react';
import { Shares } from '../../../components/bill/Shares';
import { Panel } from '../../../components/layout/Panel';
import type { Content } from '../../../core/replay/model';

interface Props {
  content: Content;
  /** It is out of sight, and need not follow this change yet. */
  canWait: boolean;
}

export const WhoOwesWhat = memo(
  ({ content }: Props) => (
    <Panel title="Who owes what">
      <Shares content={content} />
    </Panel>
  ),
  (old, next) => next.canWait || old.content === next.content,
);
