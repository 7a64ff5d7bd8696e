import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';

export default function ProjectActions({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        variant="secondary"
        label={t('projects.detail.generateReport')}
        onPress={() => navigation.navigate('ReportBuilder', { projectId })}
        className="shrink grow"
      />
      <Button
        icon="camera"
        label={t('projects.detail.capture')}
        onPress={() => navigation.navigate('Camera', { projectId })}
        className="grow"
      />
    </BottomBar>
  );
}
