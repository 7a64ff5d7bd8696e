/** An iPad shows the share sheet as a popover that points at this rectangle. */
export function getShareAnchor(pressEvent) {
  const { pageX = 0, pageY = 0 } = pressEvent?.nativeEvent ?? {};
  return { x: pageX, y: pageY, width: 1, height: 1 };
}
