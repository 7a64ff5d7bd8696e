import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Selection mode over `photos`. The result's `photos` omits any that a colleague has since moved or deleted. */
export function usePhotoSelection(photos) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const selectPhotos = useCallback((nextPhotos) => setSelectedIds(new Set(nextPhotos.map(({ id }) => id))), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  // Android Back ends the selection instead of leaving the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, endSelection]),
  );

  const selectedPhotos = isActive ? photos.filter(({ id }) => selectedIds.has(id)) : [];
  return { isActive, selectedIds, photos: selectedPhotos, setSelectedIds, selectPhotos, endSelection };
}
