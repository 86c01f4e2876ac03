import { ButtonRow, TextButton } from '../../components/Buttons';
import { Frame, Page } from '../../components/Frame';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { MAX_PEOPLE } from '../../core/money/split';
import {
  blankUnevenForm,
  formProblem,
  unevenSheet,
} from '../../core/replay/uneven';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { numberStyle } from '../../services/region';
import { unevenChanged } from '../../store/formsSlice';
import { toasted } from '../../store/uiSlice';
import { ExtraFields, PersonFields } from './components/UnevenFields';

export function UnevenScreen({ navigation }: ScreenProps<'Uneven'>) {
  const dispatch = useAppDispatch();
  const { openNew } = useOpenReplay();
  const form = useAppSelector(state => state.forms.uneven);
  const { people } = form;

  async function create() {
    const problem = formProblem(form, numberStyle);
    if (problem) {
      dispatch(toasted(problem));
    } else if (await openNew(unevenSheet(form, numberStyle), true)) {
      dispatch(unevenChanged(blankUnevenForm));
    }
  }

  function remove(index: number) {
    dispatch(
      unevenChanged({ people: people.filter((_, other) => other !== index) }),
    );
    dispatch(
      toasted(
        `Removed ${people[index]?.name || `person ${index + 1}`}`,
        unevenChanged({ people }),
      ),
    );
  }

  return (
    <Frame
      title="Split unevenly"
      onBack={navigation.goBack}
      footer={<TextButton label="Create Replay" onPress={create} />}
    >
      <Page>
        <Txt variant="small" tone="muted">
          Tax and tip are shared in proportion to what each person ordered. An
          order can be a sum.
        </Txt>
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
      </Page>
    </Frame>
  );
}
