import { memo } from 'react';
import { Shares } from '../../../components/bill/Shares';
import { Panel } from '../../../components/layout/Panel';
import type { Content } from '../../../core/replay/model';

export const WhoOwesWhat = memo(
  ({ content }: { content: Content }) =>
    content.people.length > 0 && (
      <Panel title="Who owes what">
        <Shares content={content} />
      </Panel>
    ),
);
