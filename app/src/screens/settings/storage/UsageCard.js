import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import { formatByteCount } from '../../../utils/format.js';

export default function UsageCard({ usage }) {
  const { t } = useTranslation();
  const { totalBytes, freeableBytes, pendingBytes } = usage;
  const segments = [
    { key: 'freeable', byteCount: freeableBytes, colourClass: 'bg-success' },
    { key: 'pending', byteCount: pendingBytes, colourClass: 'bg-warning' },
    { key: 'other', byteCount: Math.max(totalBytes - freeableBytes - pendingBytes, 0), colourClass: 'bg-info' },
  ];
  const nonEmptySegments = segments.filter(({ byteCount }) => byteCount > 0);

  return (
    <Card className="gap-3 p-4">
      <View>
        <AppText variant="largeTitle">{formatByteCount(totalBytes)}</AppText>
        <AppText variant="meta" tone="secondary">
          {t('settings.storage.hint')}
        </AppText>
      </View>
      <View className="my-1 h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-tile">
        {nonEmptySegments.map(({ key, byteCount, colourClass }) => (
          <View key={key} className={`min-w-1.5 ${colourClass}`} style={{ flexGrow: byteCount / totalBytes }} />
        ))}
      </View>
      {segments.map(({ key, byteCount, colourClass }) => (
        <View key={key} accessible className="flex-row items-center gap-2.5">
          <View className={`h-2.5 w-2.5 rounded-full ${colourClass}`} />
          <AppText variant="small" tone="secondary" className="flex-1">
            {t(`settings.storage.${key}`)}
          </AppText>
          <AppText variant="rowTitle">{formatByteCount(byteCount)}</AppText>
        </View>
      ))}
    </Card>
  );
}
