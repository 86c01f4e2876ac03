import { memo, useMemo, useState } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/messages/Notice';
import { noteText, type Link } from '../../../core/link/link';
import { compareContents } from '../../../core/merge/changes';
import { numberStyle } from '../../../services/device/region';

const EDITS_AT_A_GLANCE = 2;

/** Says that a Replay came from someone else, and whether it is an edited copy. */
export const ReceivedNotice = memo(({ link }: { link: Link }) => {
  const { original, version, note } = link;
  const [open, setOpen] = useState(false);
  const summary = useMemo(
    () =>
      original?.content
        ? compareContents(original.content, version.content, numberStyle)
            .summary
        : [],
    [original, version],
  );
  const more = summary.length - EDITS_AT_A_GLANCE;
  const message = original
    ? [
        'Edited copy.',
        ...summary
          .slice(0, open ? undefined : EDITS_AT_A_GLANCE)
          .map(edit => `${edit}.`),
        more > 0 && !open && `And ${more} more.`,
        noteText(note),
      ]
        .filter(Boolean)
        .join(open ? '\n' : ' ')
    : 'Every line is calculated on this device. Change any number, then SEND BACK.';
  return (
    <Notice
      icon="inbox-arrow-down"
      tone={original ? 'changed' : 'accent'}
      title="Received"
      message={message}
      action={
        more > 0 && (
          <IconButton
            icon={open ? 'chevron-up' : 'chevron-down'}
            tone="changed"
            label={open ? 'Show fewer changes' : 'Show all changes'}
            onPress={() => setOpen(!open)}
          />
        )
      }
    />
  );
});
