import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatAddress } from '../../../utils/format.js';
import StatusBadge from '../StatusBadge.js';

function SummaryLine({ icon, text }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name={icon} size={15} tone="secondary" />
      </View>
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
      <View className="mb-1 flex-row items-start gap-3">
        <AppText role="heading" variant="headline" className="flex-1">
          {project.title}
        </AppText>
        <StatusBadge status={project.status} className="mt-1" />
      </View>
      {customer && <SummaryLine icon="person-outline" text={customer.name} />}
      {site && <SummaryLine icon="location-outline" text={formatAddress(site)} />}
    </View>
  );
}
