import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ThemedText } from '../../components/text/ThemedText';
import { themeName } from '../../core/products';
import { counted } from '../../core/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectThemeId } from '../../store/purchases/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { exportSetAside } from '../../store/storage/actions';

const PRIVACY = [
  'Your tape, memories, Replays and settings stay on this device. There is no account, no advertising and no tracking, and so no backup either.',
  'A Replay leaves only inside a link that you share or export. The page that opens it calculates on the reader’s own device.',
  'The app makes one kind of request: for the ECB’s exchange rates, and only once the converter is unlocked.',
];

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const haptics = useAppSelector(state => state.settings.haptics);
  const themeId = useAppSelector(selectThemeId);
  const setAside = useAppSelector(state => state.ui.setAside.total);

  return (
    <ScreenFrame title="Settings">
      <ScrollPage>
        <Panel>
          <ListRow
            icon="palette-outline"
            title="Themes"
            detail={themeName(themeId)}
            onPress={() => navigation.navigate('Themes')}
          />
          <ListRow
            icon="shopping-outline"
            title="Store"
            detail="Replay Pro, Converter, themes"
            onPress={() => navigation.navigate('Store')}
          />
          <ListRow
            icon="vibrate"
            title="Haptics"
            checked={haptics}
            onPress={() => dispatch(settingsChanged({ haptics: !haptics }))}
          />
          {setAside > 0 && (
            <ListRow
              icon="file-alert-outline"
              title={`Export ${counted(setAside, 'unreadable record')}`}
              detail="Damaged, or written by a newer version of the app. They are kept as they were."
              onPress={() => dispatch(exportSetAside())}
            />
          )}
        </Panel>
        <Panel title="A new phone">
          <ListRow
            icon="tray-arrow-up"
            title="Export Replays"
            detail="As one file of links"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="tray-arrow-down"
            title="Import Replays"
            detail="From that file, or its text"
            onPress={() => navigation.navigate('Import')}
          />
        </Panel>
        <Panel padded title="What stays on this device">
          {PRIVACY.map(paragraph => (
            <ThemedText key={paragraph} variant="small">
              {paragraph}
            </ThemedText>
          ))}
        </Panel>
      </ScrollPage>
    </ScreenFrame>
  );
}
