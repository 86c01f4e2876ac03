import { useEffect } from 'react';
import { Notice } from '../../../components/messages/Notice';
import { announce } from '../../../services/device/announce';

interface Props {
  title?: string;
  message: string;
  /** Something did not go through. */
  warning?: boolean;
}

/** A notice that a screen reader hears as it appears. */
export function Report({ title, message, warning }: Props) {
  useEffect(
    () => announce(title ? `${title}. ${message}` : message),
    [title, message],
  );
  return (
    <Notice
      icon={warning ? 'alert-outline' : 'check-circle-outline'}
      tone={warning ? 'changed' : 'accent'}
      title={title}
      message={message}
    />
  );
}
