import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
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
        <Button
          variant="link"
          label={t(areAllSelected ? 'projects.selection.none' : 'projects.selection.all')}
          onPress={() => selection.selectPhotos(areAllSelected ? [] : photos)}
        />
      }
    />
  );
}
