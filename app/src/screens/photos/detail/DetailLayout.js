import { View } from 'react-native';
import HomeBarFade from '../../../components/HomeBarFade.js';
import ScrollColumn from '../../../components/ScrollColumn.js';
import { useLayout } from '../../../hooks/useLayout.js';

// Leaves the stage and the caption in view under the image on a phone.
const VIEWER_HEIGHT_RATIO = 0.42;

/** `viewer` above the fields on a phone, beside them on a tablet, and alone in full screen. */
export default function DetailLayout({ viewer, isFullScreen, children }) {
  const { isTablet, height } = useLayout();

  if (isTablet || isFullScreen) {
    return (
      <View className="flex-1 flex-row">
        {viewer}
        {!isFullScreen && (
          <View className="w-[46%] max-w-[420px] border-t border-border">
            <ScrollColumn className="gap-3 pt-3">{children}</ScrollColumn>
          </View>
        )}
      </View>
    );
  }
  return (
    <>
      <ScrollColumn className="gap-3">
        <View className="-mx-gutter" style={{ height: Math.round(height * VIEWER_HEIGHT_RATIO) }}>
          {viewer}
        </View>
        {children}
      </ScrollColumn>
      <HomeBarFade />
    </>
  );
}
