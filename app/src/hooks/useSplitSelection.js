import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useLayout } from './useLayout.js';

/**
 * The id of the record in a SplitView's detail pane, or null on a phone. It is the route parameter `selectedId`,
 * so that a form can select the record it created. `defaultId` is selected while nothing else is.
 */
export function useSplitSelection(defaultId) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isTablet } = useLayout();
  const selectedId = isTablet ? (params?.selectedId ?? null) : null;
  const selectRecord = useCallback((id) => navigation.setParams({ selectedId: id }), [navigation]);

  // The default is stored, so that a search or a colleague's new record does not replace the open pane.
  useEffect(() => {
    if (isTablet && !selectedId && defaultId) selectRecord(defaultId);
  }, [isTablet, selectedId, defaultId, selectRecord]);

  return { selectedId, selectRecord };
}
