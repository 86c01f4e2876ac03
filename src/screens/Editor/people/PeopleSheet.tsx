import { useRef } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { removePerson } from '../../../core/bill/people';
import { addNames } from '../../../core/editing/names';
import { removalWarning } from '../../../core/editing/warnings';
import { contentOf, type Person } from '../../../core/replay/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import { toastShown } from '../../../store/ui/slice';
import type { ReplaySheetProps } from '../props';
import { NewNames } from './NewNames';
import { PersonField } from './PersonField';

/** Names that were typed and not yet added are added on the way out. */
export function PeopleSheet({ replay, onClose }: ReplaySheetProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const typed = useRef('');

  function add(text: string) {
    const { content, ...outcome } = addNames(contentOf(replay), text);
    dispatch(editContent(replay.id, () => content));
    return outcome;
  }

  function close() {
    const { problem } = add(typed.current);
    onClose();
    if (problem) {
      dispatch(toastShown(problem));
    }
  }

  async function remove({ id, name }: Person) {
    const message = removalWarning(replay, id);
    if (
      !message ||
      (await confirm({
        title: `Remove ${name}?`,
        message,
        yes: 'Remove',
        destructive: true,
      }))
    ) {
      dispatch(editContent(replay.id, all => removePerson(all, id)));
    }
  }

  return (
    <Sheet tall title="People" onClose={close}>
      <NewNames
        replay={replay}
        onType={text => (typed.current = text)}
        onAdd={add}
        onDone={close}
      />
      <View>
        {replay.people.length > 0 && <SectionTitle>On this bill</SectionTitle>}
        {replay.people.map((person, index) => (
          <PersonField
            key={person.id}
            replay={replay}
            person={person}
            index={index}
            onRemove={() => remove(person)}
          />
        ))}
      </View>
    </Sheet>
  );
}
