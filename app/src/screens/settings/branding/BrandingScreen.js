import { canEditWorkspace } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import RestrictedScreen from '../RestrictedScreen.js';
import BrandingForm from './BrandingForm.js';

export default function BrandingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RestrictedScreen title={t('branding.title')} isAllowed={canEditWorkspace}>
      <BrandingForm isOnboarding={Boolean(route.params?.isOnboarding)} />
    </RestrictedScreen>
  );
}
