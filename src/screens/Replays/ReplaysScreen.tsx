import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Touchable } from '../../components/buttons/Touchable';
import { GroupedList } from '../../components/layout/GroupedList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import { Tag } from '../../components/messages/Tag';
import { Icon } from '../../components/text/Icon';
import type { Replay } from '../../core/library/replay';
import { FREE_REPLAYS } from '../../core/library/saving';
import { noFilter, searchReplays } from '../../core/replay/search';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectIsPro } from '../../store/purchases/selectors';
import { selectSaved, selectUnsaved } from '../../store/replays/selectors';
import { NewReplayMenu } from './components/NewReplayMenu';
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
  const saved = useFocusedSelector(selectSaved);
  const drafts = useFocusedSelector(selectUnsaved);
  const isPro = useAppSelector(selectIsPro);
  const [filter, setFilter] = useState(noFilter);
  const [pasting, setPasting] = useState(false);
  const [adding, setAdding] = useState(false);
  const groups = useMemo(() => {
    const rowsOf = (replays: Replay[]) =>
      searchReplays(replays, isPro ? filter : noFilter).map(({ id }) => id);
    return [
      { title: drafts.length > 1 ? 'Drafts' : 'Draft', rows: rowsOf(drafts) },
      { title: 'Saved', rows: rowsOf(saved) },
    ];
  }, [drafts, saved, isPro, filter]);
  const hasReplays = saved.length + drafts.length > 0;
  const noMatch = hasReplays && groups.every(({ rows }) => rows.length === 0);
  const count = `${saved.length}/${FREE_REPLAYS}`;
  const offerPro = () =>
    navigation.navigate('Store', { product: 'replay_pro' });

  return (
    <ScreenFrame
      title="Replays"
      actions={
        !isPro && (
          <>
            <IconButton
              icon="magnify"
              label="Search, with Replay Pro"
              onPress={offerPro}
            />
            <Touchable
              aria-label={`${count} saved`}
              style={styles.count}
              onPress={offerPro}
            >
              <Tag>{count}</Tag>
            </Touchable>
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
                label="Paste a link"
                onPress={() => setPasting(true)}
              />
            </ButtonRow>
            {isPro && hasReplays && (
              <ReplaySearch filter={filter} onChange={setFilter} />
            )}
          </View>
        }
        footer={
          <View style={styles.belowList}>
            {saved.length === 0 && !noMatch && (
              <EmptyMessage
                icon="link-variant"
                title="No saved Replays yet."
                advice="A Replay is a set of linked lines that you can send as a link. Start one with +, or with SEND on a split bill."
              />
            )}
            {noMatch && (
              <EmptyMessage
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
        onPress={() => setAdding(true)}
      />
      {adding && (
        <NewReplayMenu onChoose={openNew} onClose={() => setAdding(false)} />
      )}
      {pasting && (
        <PasteLink onOpen={openLink} onClose={() => setPasting(false)} />
      )}
    </ScreenFrame>
  );
}
