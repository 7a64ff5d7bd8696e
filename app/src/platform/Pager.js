import { useImperativeHandle, useRef } from 'react';
import PagerView from 'react-native-pager-view';

export default function Pager({ ref, style, initialIndex, isScrollEnabled, onIndexChange, children }) {
  const pagerViewRef = useRef(null);

  useImperativeHandle(ref, () => ({ setIndex: (index) => pagerViewRef.current.setPageWithoutAnimation(index) }));

  return (
    <PagerView
      ref={pagerViewRef}
      style={style}
      initialPage={initialIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
