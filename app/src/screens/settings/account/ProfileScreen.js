import { profileSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../../hooks/useAppServices.js';
import { useSession } from '../../../hooks/useSession.js';
import NameForm from './NameForm.js';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const user = useSession((state) => state.user);
  return (
    <NameForm
      title={t('settings.profile.title')}
      introduction={{
        icon: 'person-outline',
        title: t('settings.profile.headline'),
        message: t('settings.profile.hint'),
      }}
      savedMessage={t('settings.profile.saved')}
      schema={profileSchema}
      currentName={user.name}
      onSave={session.updateProfile}
      autoComplete="name"
    />
  );
}
