import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { Blank } from '../../components/Blank';
import { ButtonRow, IconButton, TextButton } from '../../components/Buttons';
import { Frame } from '../../components/Frame';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Notice';
import { Tap } from '../../components/Tap';
import { FREE_REPLAYS } from '../../core/replay/model';
import { noFilter, searchReplays } from '../../core/replay/search';
import { blankSheet } from '../../core/replay/seeds';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppSelector, useFrontSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectLooseDraftIds, selectSaved } from '../../store/replaySelectors';
import { selectIsPro } from '../../store/selectors';
import { PasteLink } from './components/PasteLink';
import { ReplayRow } from './components/ReplayRow';
import { ReplaySearch } from './components/ReplaySearch';
import { useStyles } from './styles/Replays.styles';

const plus = () => <Icon name="plus" tone="onAccent" />;

export function ReplaysScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openNew, openLink } = useOpenReplay();
  const today = useToday();
  const saved = useFrontSelector(selectSaved);
  const drafts = useFrontSelector(selectLooseDraftIds);
  const isPro = useAppSelector(selectIsPro);
  const [filter, setFilter] = useState(noFilter);
  const [pasting, setPasting] = useState(false);
  const found = useMemo(
    () => (isPro ? searchReplays(saved, filter) : saved),
    [isPro, saved, filter],
  );
  const groups = useMemo(
    () => [
      { title: drafts.length > 1 ? 'Drafts' : 'Draft', rows: drafts },
      { title: 'Saved', rows: found.map(({ id }) => id) },
    ],
    [drafts, found],
  );
  const count = `${saved.length}/${FREE_REPLAYS}`;
  const offerPro = () =>
    navigation.navigate('Store', { product: 'replay_pro' });

  return (
    <Frame
      title="Replays"
      actions={
        !isPro && (
          <>
            <IconButton
              icon="magnify"
              label="Search, with Replay Pro"
              onPress={offerPro}
            />
            <Tap
              aria-label={`${count} saved`}
              style={styles.count}
              onPress={offerPro}
            >
              <Tag>{count}</Tag>
            </Tap>
          </>
        )
      }
    >
      <GroupedList
        groups={groups}
        idOf={id => id}
        header={
          <View style={styles.header}>
            <ButtonRow>
              <TextButton
                look="quiet"
                label="Split unevenly"
                onPress={() => navigation.navigate('Uneven')}
              />
              <TextButton
                look="quiet"
                label="Paste a link"
                onPress={() => setPasting(true)}
              />
            </ButtonRow>
            {isPro && saved.length > 0 && (
              <ReplaySearch filter={filter} onChange={setFilter} />
            )}
          </View>
        }
        footer={
          <View style={styles.belowList}>
            {saved.length === 0 && (
              <Blank
                icon="link-variant"
                title="No saved Replays yet."
                advice="A Replay is a set of linked lines that you can send as a link. Start one with +, or with SEND on a split bill."
              />
            )}
            {saved.length > 0 && found.length === 0 && (
              <Blank
                icon="magnify"
                title="Nothing matches."
                advice="Try another name, or wider dates."
              />
            )}
          </View>
        }
        renderRow={id => <ReplayRow id={id} today={today} />}
      />
      <FAB
        icon={plus}
        accessibilityLabel="New Replay"
        style={styles.add}
        onPress={() => openNew(blankSheet())}
      />
      {pasting && (
        <PasteLink onOpen={openLink} onClose={() => setPasting(false)} />
      )}
    </Frame>
  );
}
