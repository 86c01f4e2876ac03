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
import { FREE_REPLAYS } from '../../core/library/saving';
import { noFilter, searchReplays } from '../../core/replay/search';
import { blankTemplate } from '../../core/replay/templates';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectIsPro } from '../../store/purchases/selectors';
import { selectSaved, selectUnsavedIds } from '../../store/replays/selectors';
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
  const drafts = useFocusedSelector(selectUnsavedIds);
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
            {isPro && saved.length > 0 && (
              <ReplaySearch filter={filter} onChange={setFilter} />
            )}
          </View>
        }
        footer={
          <View style={styles.belowList}>
            {saved.length === 0 && (
              <EmptyMessage
                icon="link-variant"
                title="No saved Replays yet."
                advice="A Replay is a set of linked lines that you can send as a link. Start one with +, or with SEND on a split bill."
              />
            )}
            {saved.length > 0 && found.length === 0 && (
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
        onPress={() => openNew(blankTemplate())}
      />
      {pasting && (
        <PasteLink onOpen={openLink} onClose={() => setPasting(false)} />
      )}
    </ScreenFrame>
  );
}
