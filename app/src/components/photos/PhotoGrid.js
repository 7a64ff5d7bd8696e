import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LAYOUT } from '../../constants/theme.js';
import VirtualList from '../VirtualList.js';
import { buildGridItems } from './buildGridItems.js';
import PhotoTile from './PhotoTile.js';
import StageHeading from './StageHeading.js';

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 150;

function PhotoRow({ item: { stage, startIndex, photos }, columnCount, selectedIds, ...tileProps }) {
  const { t } = useTranslation();
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => photos[columnIndex]);
  return (
    <View className="flex-row gap-2 px-gutter pb-2">
      {cells.map((photo, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its tiles.
        <View key={columnIndex} className="flex-1">
          {photo && (
            <PhotoTile
              photo={photo}
              label={t('photos.grid.tile', {
                stage: t(`common.stages.${stage}`),
                position: startIndex + columnIndex + 1,
              })}
              isSelected={selectedIds?.has(photo.id)}
              {...tileProps}
            />
          )}
        </View>
      ))}
    </View>
  );
}

/**
 * A virtualised grid of `photos` by stage that fills its parent. `header` scrolls with it.
 * `bottomOffset` clears the home bar when nothing is under the grid.
 * The Set `selectedIds` shows ticks. With `onSelectionChange` a press toggles a photo instead of calling `onPressPhoto`.
 */
export default function PhotoGrid({
  photos,
  onPressPhoto,
  onLongPressPhoto,
  selectedIds,
  onSelectionChange,
  header,
  emptyState,
  bottomOffset = 0,
}) {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const items = useMemo(() => buildGridItems(photos, columnCount), [photos, columnCount]);

  function handleLayout({ nativeEvent: { layout } }) {
    setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_COLUMN_WIDTH)));
  }

  const areAllSelected = (groupPhotos) => groupPhotos.every((photo) => selectedIds?.has(photo.id));

  function togglePhotos(groupPhotos) {
    const nextIds = new Set(selectedIds);
    const isDeselecting = areAllSelected(groupPhotos);
    for (const { id } of groupPhotos) {
      if (isDeselecting) nextIds.delete(id);
      else nextIds.add(id);
    }
    onSelectionChange(nextIds);
  }

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return (
        <StageHeading
          stage={item.stage}
          photoCount={item.photos.length}
          isSelected={areAllSelected(item.photos)}
          onToggle={onSelectionChange && (() => togglePhotos(item.photos))}
        />
      );
    }
    return (
      <PhotoRow
        item={item}
        columnCount={columnCount}
        selectedIds={selectedIds}
        onPress={onSelectionChange ? (photo) => togglePhotos([photo]) : onPressPhoto}
        onLongPress={onLongPressPhoto}
      />
    );
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingBottom: bottomOffset + LAYOUT.gutter }}
      />
    </View>
  );
}
