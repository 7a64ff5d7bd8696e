const PAGE_WINDOW_SIZE = 30;

/** Orders `photos` like `initialPhotos`, with new ones last, so that a stage change does not move the open photo. */
export function sortByInitialOrder(photos, initialPhotos) {
  const initialIndexes = new Map(initialPhotos.map((photo, index) => [photo.id, index]));
  const getIndex = (photo) => initialIndexes.get(photo.id) ?? initialPhotos.length;
  return [...photos].sort((photo, otherPhoto) => getIndex(photo) - getIndex(otherPhoto));
}

/**
 * The photos that the pager holds while `index` is shown: a fixed block, plus one on each side to swipe out of it.
 * The native pager mounts a view for every page, so it cannot be given a whole project.
 */
export function getPageWindow(photos, index) {
  const blockStart = index - (index % PAGE_WINDOW_SIZE);
  const startIndex = Math.max(blockStart - 1, 0);
  return { pages: photos.slice(startIndex, blockStart + PAGE_WINDOW_SIZE + 1), pageIndex: index - startIndex };
}
