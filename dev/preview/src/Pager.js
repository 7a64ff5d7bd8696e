// Stand-in for the native pager: CSS scroll snapping, plus pointer events for the drags that a browser does not turn
// into scrolling (a mouse, or a touch inside a gesture detector).
import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const SWIPE_DISTANCE_PX = 50;

const TRACK_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflowY: 'hidden',
  scrollSnapType: 'x mandatory',
};
const PAGE_STYLE = {
  display: 'grid',
  gridTemplate: '100% / 100%',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
};

export default function Pager({ ref, style, initialIndex = 0, isScrollEnabled = true, onIndexChange, children }) {
  const trackRef = useRef(null);
  const indexRef = useRef(initialIndex);
  const dragStartXRef = useRef(null);

  function scrollToIndex(index, behavior) {
    trackRef.current.scrollTo({ left: index * trackRef.current.clientWidth, behavior });
  }

  useImperativeHandle(ref, () => ({ setIndex: (index) => scrollToIndex(index, 'instant') }), []);

  // A hidden screen has no width and loses its scroll position, so every resize restores it.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => scrollToIndex(indexRef.current, 'instant'));
    observer.observe(trackRef.current);
    return () => observer.disconnect();
  }, []);

  function handleScroll({ currentTarget: track }) {
    if (track.clientWidth === 0) return;
    const index = Math.round(track.scrollLeft / track.clientWidth);
    if (index === indexRef.current) return;
    indexRef.current = index;
    onIndexChange?.(index);
  }

  function handlePointerDown(event) {
    dragStartXRef.current = isScrollEnabled && event.isPrimary ? event.clientX : null;
  }

  function handlePointerUp(event) {
    if (dragStartXRef.current === null) return;
    const distancePx = dragStartXRef.current - event.clientX;
    dragStartXRef.current = null;
    if (Math.abs(distancePx) >= SWIPE_DISTANCE_PX) scrollToIndex(indexRef.current + Math.sign(distancePx), 'smooth');
  }

  return (
    <View style={style}>
      <div
        ref={trackRef}
        data-testid="pager"
        style={{ ...TRACK_STYLE, overflowX: isScrollEnabled ? 'auto' : 'hidden' }}
        onScroll={handleScroll}
        onPointerDownCapture={handlePointerDown}
        onPointerUpCapture={handlePointerUp}
        onDragStart={(event) => event.preventDefault()}
      >
        {Children.map(children, (child) => (
          <div style={PAGE_STYLE}>{child}</div>
        ))}
      </div>
    </View>
  );
}
