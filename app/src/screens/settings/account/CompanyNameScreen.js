import { canEditWorkspace, workspaceNameSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import RestrictedScreen from '../RestrictedScreen.js';
import NameForm from './NameForm.js';

export default function CompanyNameScreen() {
  const { t } = useTranslation();
  const { store, workspaceId } = useWorkspaceServices();
  const company = useRecords((state) => state.workspace.name);
  const title = t('settings.companyName.title');
  const saveName = (fields) => store.commit([{ type: 'workspace.update', recordId: workspaceId, fields }]);
  return (
    <RestrictedScreen title={title} isAllowed={canEditWorkspace}>
      <NameForm
        title={title}
        introduction={{
          icon: 'business-outline',
          title: t('settings.companyName.headline'),
          message: t('settings.companyName.hint'),
        }}
        savedMessage={t('settings.companyName.saved')}
        schema={workspaceNameSchema}
        currentName={company}
        onSave={saveName}
        textContentType="organizationName"
      />
    </RestrictedScreen>
  );
}
