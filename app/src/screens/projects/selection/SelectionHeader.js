import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip.js';
import IconButton from '../../../components/IconButton.js';
import ScreenHeader from '../../../components/ScreenHeader.js';

export default function SelectionHeader({ selection, photos }) {
  const { t } = useTranslation();
  const areAllSelected = selection.photos.length === photos.length;
  return (
    <ScreenHeader
      title={t('projects.selection.title', { count: selection.photos.length })}
      left={<IconButton icon="close" label={t('projects.selection.cancel')} onPress={selection.endSelection} />}
      right={
        <Chip
          label={t(areAllSelected ? 'projects.selection.none' : 'projects.selection.all')}
          onPress={() => selection.selectPhotos(areAllSelected ? [] : photos)}
        />
      }
    />
  );
}
