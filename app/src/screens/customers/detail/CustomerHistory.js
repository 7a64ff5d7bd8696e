import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button.js';
import EmptySection from '../../../components/EmptySection.js';
import ListRow from '../../../components/ListRow.js';
import ProjectRow from '../../../components/projects/ProjectRow.js';
import ReportRow from '../../../components/reports/ReportRow.js';
import SectionLabel from '../../../components/SectionLabel.js';
import VirtualList from '../../../components/VirtualList.js';
import { LAYOUT } from '../../../constants/theme.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatAddress } from '../../../utils/format.js';
import { buildHistoryItems } from './buildHistoryItems.js';

const SECTION_ICONS = { site: 'location-outline', project: 'briefcase-outline', report: 'document-text-outline' };
const CONTENT_STYLE = { paddingHorizontal: LAYOUT.gutter, paddingBottom: LAYOUT.gutter };

/** The customer's sites, projects and reports as one virtualised list under `header`. */
export default function CustomerHistory({ customerId, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords(({ sites, projects, reports }) => ({ sites, projects, reports }));
  const items = useMemo(() => buildHistoryItems(records, customerId), [records, customerId]);

  function renderItem({ item: { type, section, record } }) {
    switch (type) {
      case 'heading':
        return (
          <View className="mt-1 min-h-11 flex-row items-center justify-between">
            <SectionLabel className="shrink">{t(`customers.detail.sections.${section}`)}</SectionLabel>
            {section === 'site' && (
              <Button
                variant="link"
                label={t('customers.site.add')}
                onPress={() => navigation.navigate('SiteForm', { customerId })}
              />
            )}
          </View>
        );
      case 'site':
        return (
          <ListRow
            icon="location-outline"
            title={record.line1}
            subtitle={formatAddress({ ...record, line1: null })}
            onPress={() => navigation.navigate('SiteForm', { siteId: record.id })}
            className="mb-2"
          />
        );
      case 'project':
        return (
          <ProjectRow
            project={record}
            detail={records.sites.get(record.siteId)?.line1}
            onPress={() => navigation.push('ProjectDetail', { projectId: record.id })}
          />
        );
      case 'report':
        return (
          <View className="mb-2">
            <ReportRow report={record} showProject />
          </View>
        );
      default:
        return <EmptySection icon={SECTION_ICONS[section]} message={t(`customers.detail.emptySections.${section}`)} />;
    }
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
