import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import FieldError from '../../../components/FieldError.js';
import PhotoImage from '../../../components/photos/PhotoImage.js';

const SLOT_COUNT = 5;

function ThumbnailStrip({ photos }) {
  const shownPhotos = photos.length > SLOT_COUNT ? photos.slice(0, SLOT_COUNT - 1) : photos;
  const hiddenCount = photos.length - shownPhotos.length;
  return (
    <View className="-mx-[3px] flex-row">
      {shownPhotos.map((photo) => (
        <Slot key={photo.id}>
          <PhotoImage photo={photo} />
        </Slot>
      ))}
      {hiddenCount > 0 && (
        <Slot>
          <AppText variant="rowTitle">+{hiddenCount}</AppText>
        </Slot>
      )}
    </View>
  );
}

function Slot({ children }) {
  return (
    <View className="w-1/5 px-[3px]">
      <View className="aspect-square items-center justify-center overflow-hidden rounded-thumbnail bg-tile">
        {children}
      </View>
    </View>
  );
}

export default function SelectedPhotosCard({ photos, totalCount, error, onPress }) {
  const { t } = useTranslation();
  const countText = t('reports.photos.selectedCount', { selectedCount: photos.length, count: totalCount });
  return (
    <View className="gap-1.5">
      <Card
        onPress={onPress}
        accessibilityLabel={`${t('reports.photos.choosePhotos')}, ${countText}`}
        className="gap-2.5 p-3"
      >
        <View className="flex-row justify-between gap-3">
          <AppText variant="rowTitle" className="shrink">
            {countText}
          </AppText>
          <AppText variant="rowTitle" tone="link">
            {t('reports.photos.choose')}
          </AppText>
        </View>
        {photos.length > 0 && <ThumbnailStrip photos={photos} />}
      </Card>
      <FieldError message={error} />
    </View>
  );
}
