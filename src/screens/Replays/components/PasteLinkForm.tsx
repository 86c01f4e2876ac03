import { useState } from 'react';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Field } from '../../../components/fields/Field';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { ThemedText } from '../../../components/text/ThemedText';
import { answerOf } from '../../../core/bill/wording';
import { readLinks } from '../../../core/link/decode';
import type { Link } from '../../../core/link/link';
import { titleOf } from '../../../core/replay/model';
import { readClipboard } from '../../../services/device/clipboard';
import { numberStyle } from '../../../services/device/region';
import type { PasteLinkProps } from './PasteLink';

/** Laying out a longer text would freeze the app, so it is searched and not shown. */
const LONGEST_SHOWN = 5000;

export function PasteLinkForm({ onOpen, onClose }: PasteLinkProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [choices, setChoices] = useState<Link[]>([]);

  function open(message: string) {
    const { links, problem } = readLinks(message);
    const [only] = links;
    setText(message.length > LONGEST_SHOWN ? '' : message);
    setError(problem);
    if (only && links.length === 1 && !problem) {
      choose(only);
    } else {
      setChoices(links);
    }
  }

  function choose(link: Link) {
    onClose();
    onOpen(link);
  }

  const paste = () =>
    readClipboard().then(open, () =>
      setError(
        'The clipboard could not be read. Paste into the field instead.',
      ),
    );

  return (
    <>
      <Field
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label="Link or message"
        hint="The whole message is fine."
        error={error}
        value={text}
        onChangeText={typed => {
          if (typed.length > LONGEST_SHOWN) {
            open(typed);
            return;
          }
          setText(typed);
          setError(null);
          setChoices([]);
        }}
      />
      {choices.length > 0 && (
        <Panel title={choices.length > 1 ? 'Which one?' : 'This one is intact'}>
          {choices.map(link => {
            const { id, content } = link.version;
            return (
              <ListRow
                key={link.replayId + id}
                title={titleOf(content)}
                detail={[
                  link.original ? 'Edited copy' : 'Original',
                  link.note?.name,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                end={
                  <ThemedText variant="figure">
                    {answerOf(content, numberStyle).result}
                  </ThemedText>
                }
                onPress={() => choose(link)}
              />
            );
          })}
        </Panel>
      )}
      <ButtonRow>
        <TextButton look="outlined" label="From clipboard" onPress={paste} />
        <TextButton label="Open" onPress={() => open(text)} />
      </ButtonRow>
    </>
  );
}
