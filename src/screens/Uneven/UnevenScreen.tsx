import { ButtonRow } from '../../components/buttons/ButtonRow';
import { TextButton } from '../../components/buttons/TextButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ThemedText } from '../../components/text/ThemedText';
import { MAX_PEOPLE } from '../../core/money/split';
import {
  blankUnevenForm,
  formProblem,
  fromUnevenForm,
} from '../../core/replay/uneven';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { numberStyle } from '../../services/device/region';
import { unevenChanged } from '../../store/calculator/formsSlice';
import { toastShown } from '../../store/ui/slice';
import { ExtraFields } from './components/ExtraFields';
import { PersonFields } from './components/PersonFields';

export function UnevenScreen({ navigation }: ScreenProps<'Uneven'>) {
  const dispatch = useAppDispatch();
  const { openNew } = useOpenReplay();
  const form = useAppSelector(state => state.forms.uneven);
  const { people } = form;

  async function create() {
    const problem = formProblem(form, numberStyle);
    if (problem) {
      dispatch(toastShown(problem));
    } else if (await openNew(fromUnevenForm(form, numberStyle), true)) {
      dispatch(unevenChanged(blankUnevenForm));
    }
  }

  function remove(index: number) {
    dispatch(
      unevenChanged({ people: people.filter((_, other) => other !== index) }),
    );
    dispatch(
      toastShown(
        `Removed ${people[index]?.name || `person ${index + 1}`}`,
        unevenChanged({ people }),
      ),
    );
  }

  return (
    <ScreenFrame
      title="Split unevenly"
      onBack={navigation.goBack}
      footer={<TextButton label="Create Replay" onPress={create} />}
    >
      <ScrollPage>
        <ThemedText variant="small" tone="muted">
          Tax and tip are shared in proportion to what each person ordered. An
          order can be a sum.
        </ThemedText>
        <Panel padded title="People">
          {people.map((person, index) => (
            <PersonFields
              key={index}
              person={person}
              number={index + 1}
              onChange={changed =>
                dispatch(
                  unevenChanged({
                    people: people.map((other, at) =>
                      at === index ? changed : other,
                    ),
                  }),
                )
              }
              onRemove={people.length > 2 ? () => remove(index) : undefined}
            />
          ))}
          <ButtonRow>
            <TextButton
              look="quiet"
              label="+ Add person"
              name="Add person"
              disabled={people.length >= MAX_PEOPLE}
              onPress={() =>
                dispatch(
                  unevenChanged({
                    people: [...people, { name: '', order: '' }],
                  }),
                )
              }
            />
          </ButtonRow>
        </Panel>
        <Panel padded title="On top">
          <ExtraFields
            label="Tax"
            extra={form.tax}
            onChange={tax => dispatch(unevenChanged({ tax }))}
          />
          <ExtraFields
            label="Tip"
            extra={form.tip}
            onChange={tip => dispatch(unevenChanged({ tip }))}
          />
        </Panel>
      </ScrollPage>
    </ScreenFrame>
  );
}
