import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppTheme } from '../theme';

/** The spinner follows the user's own pull, not refreshes in the background. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useAppTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
    />
  );
}
