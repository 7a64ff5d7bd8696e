import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';
import { LAYOUT } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';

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

  async function refreshRecords() {
    const hasFinished = await sync.syncNow();
    if (!hasFinished) throw sync.state.getState().error;
  }

  return (
    <FlashList
      ref={listRef}
      refreshControl={
        <RefreshControl refreshing={isRunning} onRefresh={() => runAction(refreshRecords)} tintColor={colours.muted} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring would leave a newly created first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: LAYOUT.gutter, paddingBottom: aboveFloatingButton }}
      {...listProps}
    />
  );
}
