import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** A refresh control that spins for the user's own pull only, not for background refetches. */
export function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  const { color } = useTheme().tones.primary;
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
      colors={[color]}
      tintColor={color}
    />
  );
}
