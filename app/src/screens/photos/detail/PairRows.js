import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow.js';
import PhotoThumbnail from '../../../components/photos/PhotoThumbnail.js';
import { canTakeAfterPhoto } from '../../../services/photos/pairing.js';

/** Opens the comparison of each of `pairs`, or offers to take the after photo when there is none. */
export default function PairRows({ photo, pairs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = photo.annotation;

  if (pairs.length === 0 && canTakeAfterPhoto(photo)) {
    return (
      <ListRow
        icon="camera-outline"
        title={t('photos.pairs.takeAfter')}
        subtitle={t('photos.pairs.takeAfterDescription')}
        onPress={() => navigation.navigate('Camera', { projectId, beforePhotoId: photo.id })}
      />
    );
  }

  return pairs.map(({ before, after }) => {
    const isBefore = before.id === photo.id;
    return (
      <ListRow
        key={after.id}
        left={<PhotoThumbnail photo={isBefore ? after : before} edge={44} />}
        title={t('photos.pairs.compare')}
        subtitle={t(isBefore ? 'photos.pairs.isBefore' : 'photos.pairs.isAfter')}
        onPress={() => navigation.navigate('Compare', { projectId, beforePhotoId: before.id, afterPhotoId: after.id })}
      />
    );
  });
}
