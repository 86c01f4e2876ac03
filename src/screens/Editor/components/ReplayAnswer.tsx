import { useAppSelector } from '../../../hooks/useStore';
import { selectReplay } from '../../../store/replays/selectors';
import { AnswerBar } from './AnswerBar';

/** Follows the answer by itself, so that a key leaves the buttons beside it alone. */
export function ReplayAnswer({ id }: { id: string }) {
  const replay = useAppSelector(state => selectReplay(state, id));
  return replay && <AnswerBar content={replay} />;
}
