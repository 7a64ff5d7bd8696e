import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';
import { LAYOUT } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import VirtualList from '../VirtualList.js';

/** The virtualised list of a top-level screen. Pulling it down syncs. It scrolls to the top when `filterKey` changes. */
export default function RecordList({ filterKey, ...listProps }) {
  const { sync } = useWorkspaceServices();
  const { colours } = useTheme();
  const { aboveFloatingButton } = useBottomOffsets();
  const { runAction, isRunning } = useAsyncAction();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <VirtualList
      ref={listRef}
      refreshControl={
        <RefreshControl
          refreshing={isRunning}
          onRefresh={() => runAction(sync.syncOrThrow)}
          tintColor={colours.muted}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: LAYOUT.gutter, paddingBottom: aboveFloatingButton }}
      {...listProps}
    />
  );
}
