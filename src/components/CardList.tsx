import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {SIZES} from '../theme/sizes';

interface Props<Item> {
  items: Item[];
  /** Returns a ListRow. */
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** A virtualized RowGroup, for a Screen with `isScrollable={false}`. */
export function CardList<Item extends {id: string | number}>({
  items,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
}: Props<Item>): ReactElement {
  const colors = useColors();
  return (
    <FlatList
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.item,
            {backgroundColor: colors.card},
            index === 0 && styles.firstItem,
            index === items.length - 1 && styles.lastItem,
          ]}>
          <View style={index === 0 && styles.clippedDivider}>{renderRow(item)}</View>
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: SIZES.pageMargin},
  header: {gap: SIZES.gap, marginBottom: SIZES.gap},
  item: {paddingHorizontal: SIZES.pageMargin, overflow: 'hidden'},
  firstItem: {borderTopLeftRadius: SIZES.cardRadius, borderTopRightRadius: SIZES.cardRadius},
  lastItem: {borderBottomLeftRadius: SIZES.cardRadius, borderBottomRightRadius: SIZES.cardRadius},
  clippedDivider: {marginTop: -1},
});
