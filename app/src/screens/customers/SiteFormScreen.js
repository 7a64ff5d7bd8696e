import { canDeleteRecords, siteSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import FormScreen from '../../components/FormScreen.js';
import AddressFields from '../../components/records/AddressFields.js';
import { useActor } from '../../hooks/useActor.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { formatAddress } from '../../utils/format.js';
import { getAddressValues } from '../../utils/formValues.js';
import { listActiveRecords } from '../../utils/searchIndexes.js';
import { useRecordDeletion } from './useRecordDeletion.js';
import { useRecordForm } from './useRecordForm.js';

function RemoveSiteButton({ site, projectCount, onDeleted }) {
  const { t } = useTranslation();
  const requestDeletion = useRecordDeletion({
    recordType: 'site',
    recordId: site.id,
    name: formatAddress(site),
    projectCount,
    onDeleted,
  });
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('customers.site.remove')}
      onPress={requestDeletion}
      className="mt-2"
    />
  );
}

/** Edits the site `siteId`, or adds a site to `customerId`. */
export default function SiteFormScreen({ navigation, route }) {
  const { customerId, siteId } = route.params;
  const { t } = useTranslation();
  const actor = useActor();
  const { showToast } = useToast();
  const site = useRecords((state) => state.sites.get(siteId));
  const projectCount = useRecords(
    (state) => listActiveRecords(state.projects).filter((project) => project.siteId === siteId).length,
  );
  const isDeleted = Boolean(site?.deletedAt);
  const { form, submitForm, allowLeave } = useRecordForm({
    recordType: 'site',
    record: site,
    parentFields: { customerId },
    schema: siteSchema,
    defaultValues: getAddressValues(site),
    onSaved: handleSaved,
  });

  function handleSaved() {
    showToast({ message: t('customers.site.saved') });
    navigation.goBack();
  }

  function handleDeleted() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(site ? 'customers.site.editTitle' : 'customers.site.newTitle')}
      note={projectCount > 0 && t('customers.site.usage', { count: projectCount })}
      submitLabel={t('common.save')}
      isSubmitting={form.formState.isSubmitting}
      isSubmitDisabled={isDeleted}
      onSubmit={submitForm}
    >
      {isDeleted && <Banner tone="danger" icon="trash-outline" title={t('customers.site.deletedTitle')} />}
      <AddressFields form={form} />
      {site && !isDeleted && canDeleteRecords(actor) && (
        <RemoveSiteButton site={site} projectCount={projectCount} onDeleted={handleDeleted} />
      )}
    </FormScreen>
  );
}
