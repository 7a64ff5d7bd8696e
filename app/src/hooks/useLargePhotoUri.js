import { usePhotoUri } from './usePhotoUri.js';

/** As `usePhotoUri(photo, 'large')`, but the small rendition stands in while the large one is loading or offline. */
export function useLargePhotoUri(photo) {
  const largeImage = usePhotoUri(photo, 'large');
  const smallImage = usePhotoUri(photo, 'small');
  return !largeImage.uri && smallImage.uri ? smallImage : largeImage;
}
