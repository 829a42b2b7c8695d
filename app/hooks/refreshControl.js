import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../design-system/tokens';

/** Returns a pull-to-refresh control that spins only for a pull, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
