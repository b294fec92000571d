import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme, type ColorName } from './theme.ts';

/** Spins only for a pull: a query's `isRefetching` would also show every background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  /** For iOS, whose spinner has no background of its own. */
  tintColor: ColorName = 'primary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
