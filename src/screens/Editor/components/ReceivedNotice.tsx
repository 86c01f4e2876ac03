import { useMemo } from 'react';
import { Notice } from '../../../components/messages/Notice';
import { noteText, type Link } from '../../../core/link/link';
import { compareContents } from '../../../core/merge/changes';
import { numberStyle } from '../../../services/device/region';

/** Says that a Replay came from someone else, and whether it is an edited copy. */
export function ReceivedNotice({ link }: { link: Link }) {
  const { original, version, note } = link;
  const summary = useMemo(
    () =>
      original?.content
        ? compareContents(original.content, version.content, numberStyle)
            .summary
        : [],
    [original, version],
  );
  const message = original
    ? ['Edited copy.', ...summary.map(edit => `${edit}.`), noteText(note)]
        .filter(Boolean)
        .join(' ')
    : 'Every line is calculated on this device. Change any number, then SEND BACK.';
  return (
    <Notice
      icon="inbox-arrow-down"
      tone={original ? 'changed' : 'accent'}
      title="Received"
      message={message}
    />
  );
}
