import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Activity,
  useImperativeHandle,
  useMemo,
  useReducer,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { newRecordId } from '../../core/ids';
import { SectionTitle } from './SectionTitle';
import { useStyles } from './styles/Panel.styles';
import { useListRest } from './useListRest';
import { DRAW_DISTANCE, FIRST_SCREEN } from './listWindow';

interface Group<T> {
  title?: string;
  rows: T[];
}

type Item<T> = Required<Group<T>> | { row: T; first: boolean; last: boolean };

export interface ListHandle {
  toTop(): void;
  /** Scrolls the row with this id, if any, to the top. */
  reveal(id: string | undefined): void;
}

interface Props<T> {
  ref?: Ref<ListHandle>;
  groups: Group<T>[];
  idOf(row: T): string;
  renderRow(row: T): ReactElement;
  renderTitle?(title: string, rows: T[]): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Holding the visible rows in place would hide a new one at the top. */
const NEW_ROWS_SHOW = { disabled: true };

/** By default a list opens two rows at a time, and lays the screen out after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: FIRST_SCREEN };

/** A long list as one card a group, under small upper-case titles. */
export function GroupedList<T>({
  ref,
  groups,
  idOf,
  renderRow,
  renderTitle = title => <SectionTitle>{title}</SectionTitle>,
  header,
  footer,
}: Props<T>) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Item<T>>>(null);
  const [listKey, startAfresh] = useReducer(newRecordId, '');
  useImperativeHandle(ref, () => ({
    // A list that has rested would get its new rows later, and then hold on to its old top row.
    toTop: () =>
      data === items
        ? list.current?.scrollToOffset({ offset: 0, animated: false })
        : startAfresh(),
    reveal(id) {
      const index = items.findIndex(
        item => 'row' in item && idOf(item.row) === id,
      );
      if (index >= 0) {
        list.current?.scrollToIndex({ index, animated: false });
      }
    },
  }));
  const items = useMemo(
    () =>
      groups.flatMap(({ title, rows }): Item<T>[] =>
        rows.length === 0
          ? []
          : [
              ...(title ? [{ title, rows }] : []),
              ...rows.map((row, index) => ({
                row,
                first: index === 0,
                last: index === rows.length - 1,
              })),
            ],
      ),
    [groups],
  );
  const { rests, data } = useListRest(items);
  return (
    <Activity mode={rests ? 'hidden' : 'visible'}>
      <FlashList
        key={listKey}
        ref={list}
        testID="list"
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        data={data}
        keyExtractor={item => ('row' in item ? idOf(item.row) : item.title)}
        getItemType={item => ('row' in item ? 'row' : 'title')}
        maintainVisibleContentPosition={NEW_ROWS_SHOW}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item }) =>
          'title' in item ? (
            renderTitle(item.title, item.rows)
          ) : (
            <View
              style={[
                styles.slice,
                item.first && styles.first,
                item.last && styles.last,
              ]}
            >
              {renderRow(item.row)}
            </View>
          )
        }
      />
    </Activity>
  );
}
