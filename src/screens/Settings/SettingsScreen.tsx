import { useNavigation } from '@react-navigation/native';
import { Frame, Page } from '../../components/Frame';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { themeName } from '../../core/products';
import { counted } from '../../core/words';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { readSetAside } from '../../repositories/setAside';
import { shareFiles } from '../../services/share';
import { selectThemeId } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { toasted } from '../../store/uiSlice';

const PRIVACY = [
  'Your tape, memories, Replays and settings stay on this device. There is no account, no advertising and no tracking, and so no backup either.',
  'A Replay leaves only inside a link that you share. The page that opens it calculates on the reader’s own device.',
  'The app makes one kind of request: for the ECB’s exchange rates, and only once the converter is unlocked.',
];

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const haptics = useAppSelector(state => state.settings.haptics);
  const themeId = useAppSelector(selectThemeId);
  const setAside = useAppSelector(state => state.ui.setAside.total);

  async function exportSetAside() {
    try {
      const content = JSON.stringify(await readSetAside(), null, 2);
      await shareFiles([
        {
          name: 'set-aside.json',
          type: 'application/json',
          content,
          encoding: 'utf8',
        },
      ]);
    } catch {
      dispatch(toasted('The records could not be shared'));
    }
  }

  return (
    <Frame title="Settings">
      <Page>
        <Panel>
          <Row
            icon="palette-outline"
            title="Themes"
            detail={themeName(themeId)}
            onPress={() => navigation.navigate('Themes')}
          />
          <Row
            icon="shopping-outline"
            title="Store"
            detail="Replay Pro, Converter, themes"
            onPress={() => navigation.navigate('Store')}
          />
          <Row
            icon="vibrate"
            title="Haptics"
            checked={haptics}
            onPress={() => dispatch(settingsChanged({ haptics: !haptics }))}
          />
          {setAside > 0 && (
            <Row
              icon="file-alert-outline"
              title={`Export ${counted(setAside, 'unreadable record')}`}
              detail="Damaged, or written by a newer version of the app. They are kept as they were."
              onPress={exportSetAside}
            />
          )}
        </Panel>
        <Panel padded title="What stays on this device">
          {PRIVACY.map(paragraph => (
            <Txt key={paragraph} variant="small">
              {paragraph}
            </Txt>
          ))}
        </Panel>
      </Page>
    </Frame>
  );
}
