import { StackActions, useNavigation } from '@react-navigation/native';
import { receive } from '../core/link/exchange';
import type { LinkPayload } from '../core/link/payload';
import { newReplay, type Content, type Replay } from '../core/replay/model';
import { duplicateReplay, openReplay } from '../store/replays/opening';
import { useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';

/** Every way into the editor. Each answers whether it got there. */
export function useOpenReplay() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function show(id: string | null): boolean {
    if (id) {
      navigation.dispatch(StackActions.popTo('Tabs'));
      navigation.navigate('Editor', { id });
    }
    return !!id;
  }

  const open = (replay: Replay, changed: boolean) =>
    dispatch(openReplay({ replay, changed }, confirm)).then(show);

  return {
    show,
    openLink: (payload: LinkPayload) => open(receive(payload), false),
    /** `typed` marks content that exists nowhere else. */
    openNew: (content: Content, typed = false) =>
      open(newReplay(content), typed),
    duplicate: (replay: Replay) =>
      dispatch(duplicateReplay(replay, confirm)).then(show),
  };
}
