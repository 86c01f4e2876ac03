import { StackActions, useNavigation } from '@react-navigation/native';
import { newReplay, type Replay } from '../core/library/replay';
import type { Link } from '../core/link/link';
import type { Content } from '../core/replay/model';
import {
  duplicateReplay,
  openIncoming,
  openReplay,
} from '../store/replays/opening';
import { toastShown } from '../store/ui/slice';
import { useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';

/** Every way into the editor. Each answers with the id that it opened, if any. */
export function useOpenReplay() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function show(id: string | null): string | null {
    if (id) {
      navigation.dispatch(StackActions.popTo('Tabs'));
      navigation.navigate('Editor', { id });
    }
    return id;
  }

  async function openLink(link: Link): Promise<string | null> {
    const { id, isOutdated } = await dispatch(openIncoming(link, confirm));
    const opened = show(id);
    if (isOutdated) {
      dispatch(toastShown('Already included. Nothing changed.'));
    }
    return opened;
  }

  return {
    show,
    openLink,
    /** `typed` marks content that exists nowhere else. */
    openNew: (content: Content, typed = false) =>
      dispatch(
        openReplay({ replay: newReplay(content), isProtected: typed }, confirm),
      ).then(show),
    duplicate: (replay: Replay) =>
      dispatch(duplicateReplay(replay, confirm)).then(show),
  };
}
