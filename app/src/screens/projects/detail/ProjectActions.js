import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';

// The buttons have minimal padding and share the free width. They stack when a label would otherwise wrap.
const BUTTON_CLASSES = 'shrink grow !px-2';

export default function ProjectActions({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <View className="flex-1 flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t('projects.detail.generateReport')}
          onPress={() => navigation.navigate('ReportBuilder', { projectId })}
          className={BUTTON_CLASSES}
        />
        <Button
          icon="camera"
          label={t('projects.detail.capture')}
          onPress={() => navigation.navigate('Camera', { projectId })}
          className={BUTTON_CLASSES}
        />
      </View>
    </BottomBar>
  );
}
