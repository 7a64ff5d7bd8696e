import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import FieldError from '../../../components/FieldError.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Sheet from '../../../components/Sheet.js';
import SheetButton from '../../../components/SheetButton.js';
import { useLayout } from '../../../hooks/useLayout.js';

// The grid is virtualised, so it needs a definite height. It shrinks where the sheet has less room.
const GRID_HEIGHT_RATIO = 0.7;

/** `onChange` receives the report's `photoSelection`. */
export default function PhotoPickerSheet({ photos, selectedPhotos, error, onChange, onClose }) {
  const { t } = useTranslation();
  const { height } = useLayout();
  const selectedIds = useMemo(() => new Set(selectedPhotos.map((photo) => photo.id)), [selectedPhotos]);

  function selectPhotos(isSelected) {
    onChange(Object.fromEntries(photos.map(({ id }) => [id, isSelected(id)])));
  }

  const footer = (
    <View className="-mt-1 items-center gap-2">
      <FieldError message={error} />
      {!error && (
        <View aria-live="polite">
          <AppText variant="meta" tone="secondary">
            {t('reports.photos.selectedCount', { selectedCount: selectedIds.size, count: photos.length })}
          </AppText>
        </View>
      )}
      <SheetButton label={t('common.done')} className="self-stretch" />
    </View>
  );

  return (
    <Sheet isVisible isScrollable={false} title={t('reports.photos.choosePhotos')} footer={footer} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2 px-gutter pb-1">
        <Chip label={t('common.selectAll')} icon="checkmark-done" onPress={() => selectPhotos(() => true)} />
        <Chip label={t('common.deselectAll')} icon="close" onPress={() => selectPhotos(() => false)} />
      </View>
      <View className="shrink border-b border-border" style={{ height: height * GRID_HEIGHT_RATIO }}>
        <PhotoGrid
          photos={photos}
          selectedIds={selectedIds}
          onSelectionChange={(ids) => selectPhotos((id) => ids.has(id))}
        />
      </View>
    </Sheet>
  );
}
