import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens';

import { ListBody } from './ListBody';
import { SectionTitle } from './SectionTitle';

interface GroupedListProps<Item> {
  /** The items of one group must be adjacent. */
  items: Item[];
  getGroupTitle: (item: Item) => string;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  scrollResetKey?: unknown;
}

/** A long list with a section title above the first item of each group. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const { items, getGroupTitle, getKey, renderItem, scrollResetKey } = props;

  function renderRow({ item, index }: { item: Item; index: number }) {
    const title = getGroupTitle(item);
    const previousItem = items[index - 1];
    const isFirstOfGroup = previousItem === undefined || getGroupTitle(previousItem) !== title;
    return (
      <View style={styles.row}>
        {isFirstOfGroup && <SectionTitle>{title}</SectionTitle>}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <ListBody
      data={items}
      initialNumToRender={8}
      keyExtractor={getKey}
      renderItem={renderRow}
      scrollResetKey={scrollResetKey}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.md } });
