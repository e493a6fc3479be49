import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useColors } from '../../theme';

/** Syncs the active company on a pull. Android's `ScrollView` passes its content and style as props. */
export function SyncRefreshControl(props: ViewProps): ReactElement {
  const colors = useColors();
  const { isRefreshing, startRefresh } = useSyncRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
