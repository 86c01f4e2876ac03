import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext } from '../../hooks/useConfirm';
import type { Question } from '../../store/ui/question';
import { ButtonRow } from '../buttons/ButtonRow';
import { TextButton } from '../buttons/TextButton';
import { ThemedText } from '../text/ThemedText';
import { DialogBox } from './DialogBox';

interface Asked extends Question {
  serial: number;
  resolve(agreed: boolean): void;
}

let asked = 0;

/** Shows the questions of `useConfirm`. A new one declines the one before it. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Asked | null>(null);
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => {
        const serial = ++asked;
        setOpen(earlier => {
          earlier?.resolve(false);
          return { ...question, serial, resolve };
        });
      }),
    [],
  );
  const answer = (agreed: boolean) => {
    open?.resolve(agreed);
    setOpen(now => (now === open ? null : now));
  };
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && (
        <DialogBox
          key={open.serial}
          title={open.title}
          onClose={() => answer(false)}
        >
          <ThemedText>{open.message}</ThemedText>
          <ButtonRow>
            <TextButton
              look="outlined"
              label={open.no ?? 'Cancel'}
              onPress={() => answer(false)}
            />
            <TextButton
              look={open.destructive ? 'danger' : 'filled'}
              label={open.yes}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </DialogBox>
      )}
    </ConfirmContext>
  );
}
