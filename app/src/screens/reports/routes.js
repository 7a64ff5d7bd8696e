import ReportBuilderScreen from './ReportBuilderScreen.js';
import ReportLinksScreen from './ReportLinksScreen.js';
import ReportPreviewScreen from './ReportPreviewScreen.js';

// On iOS a swipe that starts anywhere would go back, instead of turning to the previous page.
export const reportsRoutes = {
  ReportBuilder: { component: ReportBuilderScreen },
  ReportLinks: { component: ReportLinksScreen },
  ReportPreview: { component: ReportPreviewScreen, options: { fullScreenGestureEnabled: false } },
};
