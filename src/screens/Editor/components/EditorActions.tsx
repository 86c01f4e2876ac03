import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppBarMenu } from '../../../components/overlays/AppBarMenu';
import { titleOf } from '../../../core/replay/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsPro } from '../../../store/purchases/selectors';
import { exportCsv } from '../../../store/replays/actions';
import { selectReplay } from '../../../store/replays/selectors';
import {
  draftDiscarded,
  redone,
  replayDeleted,
  undone,
} from '../../../store/replays/slice';

interface Props {
  id: string;
  onRename(): void;
  onQrCode(): void;
  onGone(): void;
}

/** The app bar's buttons and its menu. */
export function EditorActions({ id, onRename, onQrCode, onGone }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { duplicate } = useOpenReplay();
  const [open, setOpen] = useState(false);
  // Only the open menu follows the Replay, which changes at every key.
  const replay = useAppSelector(state => open && selectReplay(state, id));
  const isPro = useAppSelector(selectIsPro);
  const isSaved = useAppSelector(state => id in state.replays.saved);
  const hasDraft = useAppSelector(state => id in state.replays.drafts);
  const canUndo = useAppSelector(
    state => !!state.replays.history[id]?.undo.length,
  );
  const canRedo = useAppSelector(
    state => !!state.replays.history[id]?.redo.length,
  );

  const pro = (run: () => void) => ({
    detail: isPro ? undefined : 'With Replay Pro',
    onPress: isPro
      ? run
      : () => navigation.navigate('Store', { product: 'replay_pro' }),
  });

  async function revert() {
    const message = 'This goes back to the Replay as you last saved it.';
    if (
      await confirm({
        title: 'Discard your edits?',
        message,
        yes: 'Discard',
        destructive: true,
      })
    ) {
      dispatch(draftDiscarded(id));
    }
  }

  async function remove(title: string) {
    const message =
      'Links that you shared still open, but their replies can no longer be applied.';
    if (
      await confirm({
        title: `Delete “${title}”?`,
        message,
        yes: 'Delete',
        destructive: true,
      })
    ) {
      onGone();
      dispatch(replayDeleted(id));
    }
  }

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => dispatch(undone(id))}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => dispatch(redone(id))}
      />
      <IconButton
        icon="dots-vertical"
        label="More"
        onPress={() => setOpen(true)}
      />
      {replay && (
        <AppBarMenu
          title={titleOf(replay)}
          onClose={() => setOpen(false)}
          items={[
            { icon: 'qrcode', title: 'Show QR code', onPress: onQrCode },
            {
              icon: 'pencil-outline',
              title: 'Rename',
              onPress: onRename,
            },
            {
              icon: 'content-copy',
              title: 'DUPLICATE',
              ...pro(() => duplicate(replay)),
            },
            {
              icon: 'table-arrow-right',
              title: 'EXPORT CSV',
              ...pro(() => dispatch(exportCsv(replay))),
            },
            isSaved &&
              hasDraft && {
                icon: 'restore',
                title: 'Discard edits',
                onPress: revert,
              },
            {
              icon: 'delete-outline',
              tone: 'error',
              title: 'Delete',
              onPress: () => remove(titleOf(replay)),
            },
          ]}
        />
      )}
    </>
  );
}
