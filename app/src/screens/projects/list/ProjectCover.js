import { View } from 'react-native';
import Icon from '../../../components/Icon.js';
import PhotoImage from '../../../components/photos/PhotoImage.js';
import { useRecords } from '../../../hooks/useRecords.js';

/** The project's latest photo as a square of `size` points. */
export default function ProjectCover({ projectId, size }) {
  const cover = useRecords((state) => state.summaries.get(projectId)?.cover);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-thumbnail bg-fill"
      style={{ width: size, height: size }}
    >
      {cover ? <PhotoImage photo={cover} /> : <Icon name="camera-outline" size={24} tone="muted" />}
    </View>
  );
}
