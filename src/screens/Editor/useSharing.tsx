import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { messageOf } from '../../core/bill/message';
import { linkAudience } from '../../core/link/address';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { writeClipboard } from '../../services/device/clipboard';
import { numberStyle } from '../../services/device/region';
import { linkBase } from '../../services/sharing/linkBase';
import { hasShareSheet, shareText } from '../../services/sharing/share';
import { selectNote } from '../../store/editor/selectors';
import { editingEnded } from '../../store/editor/slice';
import { createLink } from '../../store/replays/actions';
import { selectReplay } from '../../store/replays/selectors';
import { settingsChanged } from '../../store/settings/slice';
import type { State } from '../../store/state';
import { guideMoved, toastShown } from '../../store/ui/slice';
import { LinkSheet, type ShownLink } from './sheets/LinkSheet';

const ANYONE_CAN_READ =
  'The whole Replay is inside the link, so anyone who holds the link can read it.';

/** The share sheet where there is one; otherwise the link is copied and shown. */
export function useSharing(id: string) {
  const store = useStore<State>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const told = useAppSelector(state => state.settings.linkNoticeSeen);
  const note = useAppSelector(state => selectNote(state, id));
  const [shown, setShown] = useState<ShownLink | null>(null);
  const busy = useRef(false);
  const audience = linkAudience(linkBase);

  /** The link stands last, on a line of its own, so that no app takes other text for part of it. */
  function messageWith(link: string) {
    const replay = selectReplay(store.getState(), id);
    return [replay && messageOf(replay, numberStyle, note), audience, link]
      .filter(Boolean)
      .join('\n');
  }

  const withLink = (use: (link: string) => Promise<void>) => async () => {
    if (busy.current) {
      return;
    }
    busy.current = true;
    dispatch(editingEnded());
    dispatch(guideMoved(null));
    const link = await dispatch(createLink(id, note));
    busy.current = false;
    if (link) {
      await use(link);
    }
  };

  async function showLink(link: string, qrCode: boolean) {
    const copied =
      !qrCode &&
      (await writeClipboard(link).then(
        () => true,
        () => false,
      ));
    setShown({
      link,
      message: messageWith(link),
      qrCode,
      copied,
      remarks: [!told && ANYONE_CAN_READ, audience].filter(Boolean).join(' '),
    });
    dispatch(settingsChanged({ linkNoticeSeen: true }));
  }

  async function send(link: string) {
    if (
      !told &&
      !(await confirm({
        title: 'Before you share',
        message: ANYONE_CAN_READ,
        yes: 'Share',
      }))
    ) {
      return;
    }
    dispatch(settingsChanged({ linkNoticeSeen: true }));
    if (audience) {
      dispatch(toastShown(audience));
    }
    await shareText(messageWith(link)).catch(() => showLink(link, false));
  }

  return {
    share: withLink(link =>
      hasShareSheet ? send(link) : showLink(link, false),
    ),
    showQrCode: withLink(link => showLink(link, true)),
    sheet: shown && <LinkSheet {...shown} onClose={() => setShown(null)} />,
  };
}
