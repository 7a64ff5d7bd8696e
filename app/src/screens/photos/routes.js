import CompareScreen from './CompareScreen.js';
import MarkupScreen from './MarkupScreen.js';
import PairPickerScreen from './PairPickerScreen.js';
import PhotoDetailScreen from './PhotoDetailScreen.js';
import RecentlyDeletedScreen from './RecentlyDeletedScreen.js';

// iOS would read a rightward drag on the photo as a swipe back.
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export const photosRoutes = {
  PhotoDetail: { component: PhotoDetailScreen, options: { fullScreenGestureEnabled: false } },
  RecentlyDeleted: { component: RecentlyDeletedScreen },
  PairPicker: { component: PairPickerScreen },
  Markup: { component: MarkupScreen, options: DRAG_SCREEN_OPTIONS },
  Compare: { component: CompareScreen, options: DRAG_SCREEN_OPTIONS },
};
