import { useMemo, useState } from 'react';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Field } from '../../../components/fields/Field';
import { addReceipt, roomForPasted } from '../../../core/editing/pastedLines';
import { readLines } from '../../../core/paste/readLines';
import { MAX_LINES } from '../../../core/replay/model';
import { counted } from '../../../core/text';
import { useAppDispatch } from '../../../hooks/useStore';
import { readClipboard } from '../../../services/device/clipboard';
import { numberStyle } from '../../../services/device/region';
import { editContent } from '../../../store/editor/actions';
import type { ReplaySheetProps } from '../props';
import { useStyles } from '../styles/Sheet.styles';
import { PastePreview } from './PastePreview';

const NO_CLIPBOARD =
  'The clipboard could not be read. Paste into the field instead.';

export function PasteForm({ replay, onClose }: ReplaySheetProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  // The sheet outlives the adding, while it slides away.
  const [before] = useState(replay);
  const list = useMemo(() => readLines(text, numberStyle.decimal), [text]);
  const { length } = list.lines;
  const excess = length - roomForPasted(before);
  const type = (typed: string) => {
    setText(typed);
    setRefusal(null);
  };
  const problems = [
    refusal,
    list.problem,
    text.trim() &&
      length === 0 &&
      'No amounts were found. Put each item on a line of its own.',
    excess > 0 &&
      `A Replay holds ${MAX_LINES} lines. Take ${counted(
        excess,
        'line',
      )} out of the list.`,
  ];
  return (
    <>
      <Field
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label="List"
        hint="A receipt, a message, two spreadsheet columns or an exported CSV."
        error={problems.find(Boolean) || null}
        value={text}
        style={styles.pasted}
        onChangeText={type}
      />
      <ButtonRow>
        <TextButton
          look="outlined"
          label="From clipboard"
          onPress={() =>
            readClipboard().then(type, () => setRefusal(NO_CLIPBOARD))
          }
        />
        <TextButton
          label={length > 0 ? `Add ${counted(length, 'line')}` : 'Add lines'}
          disabled={length === 0 || excess > 0}
          onPress={() => {
            onClose();
            dispatch(editContent(replay.id, all => addReceipt(all, list)));
          }}
        />
      </ButtonRow>
      <PastePreview list={list} replay={before} />
    </>
  );
}
