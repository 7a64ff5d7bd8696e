import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Avatar from '../../../components/Avatar.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ListRow from '../../../components/ListRow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { getMemberName } from '../../../services/store/selectors.js';
import { formatAddress, formatDate, joinDetails } from '../../../utils/format.js';

function DetailField({ label, value }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText selectable tone={value ? 'ink' : 'muted'}>
        {value ?? t('projects.detail.notAdded')}
      </AppText>
    </View>
  );
}

export default function DetailsTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useRecords((state) => state.customers.get(project.customerId));
  const site = useRecords((state) => state.sites.get(project.siteId));
  const creatorName = useRecords((state) => getMemberName(state, project.createdBy));
  const { reference, previousReference } = project;
  const date = formatDate(project.createdAt);

  return (
    <View className="gap-2">
      {customer && (
        <ListRow
          left={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={joinDetails([t('projects.form.customer'), customer.phone])}
          onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
        />
      )}
      <Card className="gap-4 p-4">
        <DetailField label={t('projects.form.site')} value={site && formatAddress(site)} />
        <DetailField label={t('projects.form.jobDetails')} value={project.jobDetails} />
        <DetailField label={t('projects.detail.teamNotes')} value={project.notes} />
        <DetailField
          label={t('projects.form.reference')}
          value={
            previousReference ? t('projects.detail.previousReference', { reference, previousReference }) : reference
          }
        />
        <DetailField
          label={t('projects.detail.created')}
          value={creatorName ? t('projects.detail.createdBy', { date, name: creatorName }) : date}
        />
      </Card>
      <Button
        variant="link"
        icon="create-outline"
        label={t('projects.detail.editDetails')}
        onPress={() => navigation.navigate('ProjectForm', { projectId: project.id })}
      />
    </View>
  );
}
