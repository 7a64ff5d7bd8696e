import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';

// Minimal padding lets both labels fit one row at 320 points wide.
const BUTTON_CLASSES = 'shrink grow !px-2';

export default function ProjectActions({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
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
    </BottomBar>
  );
}
