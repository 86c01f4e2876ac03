import { memo, useRef } from 'react';
import { View } from 'react-native';
import { Shares } from '../../../components/bill/Shares';
import { Panel } from '../../../components/layout/Panel';
import type { Content } from '../../../core/replay/model';
import { useAppSelector } from '../../../hooks/useStore';
import { selectShownReplay } from '../../../store/editor/selectors';
import { useCanWait } from '../lines/useCanWait';
import type { Reveal } from '../lines/useReveal';

const SharesPanel = memo(
  ({ content }: { content: Content; canWait: boolean }) => (
    <Panel title="Who owes what">
      <Shares content={content} />
    </Panel>
  ),
  (old, next) => next.canWait || old.content === next.content,
);

export function WhoOwesWhat({ id, reveal }: { id: string; reveal: Reveal }) {
  const replay = useAppSelector(state => selectShownReplay(state, id));
  const canWait = useCanWait(replay, reveal);
  const view = useRef<View>(null);
  return (
    <View ref={view} collapsable={false}>
      {replay && (
        <SharesPanel content={replay} canWait={canWait(view.current)} />
      )}
    </View>
  );
}
