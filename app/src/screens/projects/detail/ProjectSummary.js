import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import StatusBadge from '../../../components/projects/StatusBadge.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatAddress } from '../../../utils/format.js';

const MAX_HEADLINE_LENGTH = 45;

function SummaryLine({ icon, text }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone="secondary" />
      <AppText variant="meta" tone="secondary" numberOfLines={2} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export default function ProjectSummary({ project }) {
  const customer = useRecords((state) => state.customers.get(project.customerId));
  const site = useRecords((state) => state.sites.get(project.siteId));
  return (
    <View className="gap-1 px-gutter pb-2">
      <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <AppText
          role="heading"
          variant={project.title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          className="max-w-full"
        >
          {project.title}
        </AppText>
        <StatusBadge status={project.status} />
      </View>
      {customer && <SummaryLine icon="person-outline" text={customer.name} />}
      {site && <SummaryLine icon="location-outline" text={formatAddress(site)} />}
    </View>
  );
}
