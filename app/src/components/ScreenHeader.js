import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** `left` stands in for the Back button; pass null for none. */
export default function ScreenHeader({ title, subtitle, left, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <View className="min-h-11 min-w-11 grow basis-0 flex-row items-center">
        {left === undefined ? (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        ) : (
          left
        )}
      </View>
      <View className="max-w-[60%] shrink">
        {Boolean(title) && (
          <AppText role="heading" variant="header" numberOfLines={1} className="text-center">
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="meta" tone="secondary" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="min-w-11 grow basis-0 flex-row items-center justify-end gap-2">{right}</View>
    </View>
  );
}
