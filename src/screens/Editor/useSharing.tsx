import { useRef, useState } from 'react';
import type { Replay } from '../../core/library/replay';
import { linkAudience } from '../../core/link/address';
import { titleOf } from '../../core/replay/model';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { writeClipboard } from '../../services/device/clipboard';
import { linkBase } from '../../services/sharing/linkBase';
import { hasShareSheet, shareText } from '../../services/sharing/share';
import { editingEnded } from '../../store/editor/slice';
import { createLink } from '../../store/replays/actions';
import { settingsChanged } from '../../store/settings/slice';
import { guideMoved, toastShown } from '../../store/ui/slice';
import { LinkSheet, type ShownLink } from './components/LinkSheet';

const ANYONE_CAN_READ =
  'The whole Replay is inside the link, so anyone who holds the link can read it.';

/** The share sheet where there is one; otherwise the link is copied and shown. */
export function useSharing(replay: Replay) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const told = useAppSelector(state => state.settings.linkNoticeSeen);
  const [shown, setShown] = useState<ShownLink | null>(null);
  const busy = useRef(false);
  const audience = linkAudience(linkBase);

  const withLink = (use: (link: string) => Promise<void>) => async () => {
    if (busy.current) {
      return;
    }
    busy.current = true;
    dispatch(editingEnded());
    dispatch(guideMoved(null));
    const link = await dispatch(createLink(replay.id));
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
    const intro = `${titleOf(replay)}: check every line, or change a number. ${
      audience ?? ''
    }`.trim();
    await shareText(`${intro}\n${link}`).catch(() => showLink(link, false));
  }

  return {
    share: withLink(link =>
      hasShareSheet ? send(link) : showLink(link, false),
    ),
    showQrCode: withLink(link => showLink(link, true)),
    sheet: shown && <LinkSheet {...shown} onClose={() => setShown(null)} />,
  };
}
