import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { SPACE } from '../../theme.js';
import PageFrame from './PageFrame.jsx';

/** A scrolling screen. With `onRefresh`, which returns a promise, it can be pulled to refresh. */
export default function ScrollPage({ onRefresh, children, ...frameProps }) {
  const { colors } = useAppearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceContainer}
    />
  );

  return (
    <PageFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg } });
