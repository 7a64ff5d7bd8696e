import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import mark from '../../../assets/mark.png';
import AppText from '../../components/AppText.js';

const MARK_SIZE = { width: 44, height: 44 };

export default function Wordmark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Image source={mark} style={MARK_SIZE} alt="" />
      <AppText variant="headline">{t('common.appName')}</AppText>
    </View>
  );
}
