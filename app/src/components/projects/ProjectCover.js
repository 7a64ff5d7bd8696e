import { View } from 'react-native';
import { useRecords } from '../../hooks/useRecords.js';
import Icon from '../Icon.js';
import PhotoImage from '../photos/PhotoImage.js';

/** The project's latest photo as a square of `size` points. */
export default function ProjectCover({ projectId, size }) {
  const cover = useRecords((state) => state.summaries.get(projectId)?.cover);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-thumbnail bg-tile"
      style={{ width: size, height: size }}
    >
      {cover ? <PhotoImage photo={cover} /> : <Icon name="camera-outline" size={24} tone="muted" />}
    </View>
  );
}
