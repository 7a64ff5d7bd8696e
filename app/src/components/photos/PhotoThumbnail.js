import { RADII } from '../../constants/theme.js';
import PhotoImage from './PhotoImage.js';

/** A rounded square of `edge` points, for rows. */
export default function PhotoThumbnail({ photo, edge }) {
  return <PhotoImage photo={photo} style={{ width: edge, height: edge, borderRadius: RADII.thumbnail }} />;
}
