import { groupPhotosByStage } from '@workmark/domain';

/** Flattens `photos` into list items: for each stage, one 'heading' and then 'row's of at most `columnCount` photos. */
export function buildGridItems(photos, columnCount) {
  const items = [];
  for (const { stage, photos: stagePhotos } of groupPhotosByStage(photos)) {
    items.push({ type: 'heading', key: stage, stage, photos: stagePhotos });
    for (let startIndex = 0; startIndex < stagePhotos.length; startIndex += columnCount) {
      const rowPhotos = stagePhotos.slice(startIndex, startIndex + columnCount);
      items.push({ type: 'row', key: `${stage}:${startIndex}`, stage, startIndex, photos: rowPhotos });
    }
  }
  return items;
}
