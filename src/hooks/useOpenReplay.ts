import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { decodeLink, LINK_PROBLEMS } from '../core/link/decode';
import { receive } from '../core/link/exchange';
import {
  newReplay,
  sameLink,
  titleOf,
  type Replay,
  type Content,
} from '../core/replay/model';
import { selectRivalDrafts } from '../store/replays/selectors';
import { draftDiscarded, draftOpened } from '../store/replays/slice';
import type { State } from '../store/state';
import { useConfirm } from './useConfirm';

/** Every way into the editor. None displaces typed work without asking. */
export function useOpenReplay() {
  const store = useStore<State>();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function show(id: string) {
    navigation.dispatch(StackActions.popTo('Tabs'));
    navigation.navigate('Editor', { id });
  }

  async function makeRoomFor(replay: Replay): Promise<boolean> {
    const rivals = selectRivalDrafts(store.getState(), replay);
    const changed = rivals.filter(draft => draft.changed);
    const names = changed
      .map(draft => `“${titleOf(draft.replay)}”`)
      .join(' and ');
    const agreed =
      changed.length === 0 ||
      (await confirm({
        title: 'Replace your draft?',
        message: `Your changes to ${names} are not saved. To keep them, save the draft under Replays first.`,
        yes: 'Replace',
        no: 'Keep draft',
        destructive: true,
      }));
    if (agreed) {
      rivals.forEach(draft => store.dispatch(draftDiscarded(draft.replay.id)));
    }
    return agreed;
  }

  async function open(replay: Replay, changed = false): Promise<boolean> {
    const room = await makeRoomFor(replay);
    if (room) {
      store.dispatch(draftOpened({ replay, changed }));
      show(replay.id);
    }
    return room;
  }

  /** Answers with the problem, if the link has one. */
  async function openLink(text: string): Promise<string | null> {
    const link = decodeLink(text);
    if (!link.ok) {
      return LINK_PROBLEMS[link.error];
    }
    const incoming = receive(link.payload);
    const again = selectRivalDrafts(store.getState(), incoming).find(
      ({ replay: { sourceId, received } }) =>
        sourceId === incoming.sourceId &&
        received &&
        incoming.received &&
        sameLink(received, incoming.received),
    );
    if (again) {
      show(again.replay.id);
    } else {
      await open(incoming);
    }
    return null;
  }

  return {
    show,
    makeRoomFor,
    openLink,
    /** `typed` marks a sheet that exists nowhere else. */
    openNew: (sheet: Content, typed = false) => open(newReplay(sheet), typed),
  };
}
