import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { TextButton } from '../../components/buttons/TextButton';
import { Field } from '../../components/fields/Field';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ThemedText } from '../../components/text/ThemedText';
import { isTooLarge, TOO_LARGE } from '../../core/transfer/file';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { readClipboard } from '../../services/device/clipboard';
import { pickText } from '../../services/sharing/pickText';
import { selectIsPro } from '../../store/purchases/selectors';
import { importReplays, type Imported } from '../../store/replays/transfer';
import { ImportReport } from './components/ImportReport';
import { ProgressPanel } from './components/ProgressPanel';
import { Report } from './components/Report';
import { useTransfer } from './useTransfer';

/** Laying out a longer text would freeze the app, so it is imported and not shown. */
const LONGEST_SHOWN = 5000;

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { progress, outcome, refusal, run, refuse } = useTransfer<Imported>();
  const [typed, setTyped] = useState('');
  const lastText = useRef('');

  function bringIn(text: string) {
    Keyboard.dismiss();
    lastText.current = text;
    run(onProgress => dispatch(importReplays(text, onProgress)));
  }

  async function chooseFile() {
    try {
      const file = await pickText();
      if (file && isTooLarge(0, file.size)) {
        refuse(TOO_LARGE);
      } else if (file) {
        bringIn(await file.read());
      }
    } catch {
      refuse('The file could not be read. Try again, or paste its text.');
    }
  }

  const paste = () =>
    readClipboard().then(bringIn, () =>
      refuse('The clipboard could not be read. Paste into the field instead.'),
    );

  const bringInTheRest = useEffectEvent(() => {
    if (outcome?.left.length) {
      bringIn(lastText.current);
    }
  });
  useEffect(() => {
    if (isPro) {
      bringInTheRest();
    }
  }, [isPro]);

  return (
    <ScreenFrame title="Import Replays" onBack={navigation.goBack}>
      {/* Each step starts from the top, where its report is. */}
      <ScrollPage key={refusal ?? String(!progress)}>
        {refusal && <Report warning message={refusal} />}
        {outcome && <ImportReport outcome={outcome} />}
        {progress ? (
          <ProgressPanel label="Importing" {...progress} />
        ) : (
          <>
            <Panel padded>
              <ThemedText variant="small">
                Choose the file that Export Replays made on your old phone.
                Nothing newer on this one is overwritten.
              </ThemedText>
              <ButtonRow>
                <TextButton
                  look={outcome ? 'outlined' : 'filled'}
                  label="Choose a file"
                  onPress={chooseFile}
                />
              </ButtonRow>
            </Panel>
            <Panel padded>
              <Field
                autoCapitalize="none"
                autoCorrect={false}
                multiline
                numberOfLines={2}
                label="Or paste its text"
                value={typed}
                onChangeText={text =>
                  text.length > LONGEST_SHOWN ? bringIn(text) : setTyped(text)
                }
              />
              <ButtonRow>
                <TextButton
                  look="outlined"
                  label="From clipboard"
                  onPress={paste}
                />
                <TextButton
                  look="outlined"
                  label="Import"
                  disabled={!typed}
                  onPress={() => bringIn(typed)}
                />
              </ButtonRow>
            </Panel>
          </>
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
