import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { listContentStyle, NoResultsState, SearchField } from '../../components';
import { spacing } from '../../theme';

type Props<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent'
> & {
  query: string;
  onQueryChange: (query: string) => void;
  placeholder: string;
};

export function SearchableList<Item>({
  query,
  onQueryChange,
  placeholder,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  function changeQuery(value: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onQueryChange(value);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={changeQuery} placeholder={placeholder} />
      </View>
      <FlashList
        {...listProps}
        ref={listRef}
        ListEmptyComponent={<NoResultsState query={query} onClear={() => changeQuery('')} />}
        contentContainerStyle={listContentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
