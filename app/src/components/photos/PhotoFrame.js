import AspectFrame from './AspectFrame.js';

/** An AspectFrame in the shape of `photo`. */
export default function PhotoFrame({ photo, children }) {
  return <AspectFrame aspectRatio={photo.capture.widthPx / photo.capture.heightPx}>{children}</AspectFrame>;
}
