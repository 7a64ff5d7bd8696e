import { View } from 'react-native';
import Icon from '../../../components/Icon.js';

/** Shows `icon`, or else `children`, at the size of a photo's thumbnail so that all rows line up. */
export default function RowThumbnail({ icon, children }) {
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center overflow-hidden rounded-thumbnail bg-tile">
      {icon ? <Icon name={icon} size={24} /> : children}
    </View>
  );
}
