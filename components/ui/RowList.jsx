import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme.js';

// By default FlashList scrolls to keep a row in place when a filter changes the rows above it.
const KEEP_SCROLL_OFFSET = { disabled: true };

/**
 * A virtualised list of `items`, each with a `key`, between a `header` and a `footer`.
 * It scrolls to the top when `scrollResetKey` changes.
 */
export default function RowList({
  items,
  renderRow,
  header,
  footer,
  scrollResetKey,
  ...listProps
}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={<View style={header ? styles.header : styles.row}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md },
  row: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
});
