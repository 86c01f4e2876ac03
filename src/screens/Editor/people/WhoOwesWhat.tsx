import { memo } from 'react';
import { Shares } from '../../../components/bill/Shares';
import { useAppSelector } from '../../../hooks/useStore';
import { selectShownReplay } from '../../../store/editor/selectors';

/** Follows the shares by itself, so that a key leaves the rest of the list alone. */
export const WhoOwesWhat = memo(({ id }: { id: string }) => {
  const replay = useAppSelector(state => selectShownReplay(state, id));
  return replay && <Shares content={replay} />;
});
