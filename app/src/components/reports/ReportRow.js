import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRecords } from '../../hooks/useRecords.js';
import { useReportDetails } from '../../hooks/useReportDetails.js';
import { t } from '../../i18n/i18n.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';

function listBadges({ version, previousVersion, signedBy, pdfRemoteKey }, uploadState) {
  const badges = [{ label: t('reports.list.version', { version }) }];
  if (previousVersion) badges.push({ label: t('reports.list.renumbered', { version: previousVersion }), tone: 'info' });
  if (signedBy) badges.push({ label: t('reports.list.signed'), icon: 'checkmark', tone: 'success' });

  if (pdfRemoteKey || uploadState === 'uploaded') return badges;
  if (uploadState === 'failed')
    return [...badges, { label: t('reports.list.uploadFailed'), icon: 'alert-circle-outline', tone: 'danger' }];
  return [...badges, { label: t('reports.list.waitingToUpload'), icon: 'cloud-upload-outline', tone: 'warning' }];
}

/** `showProject` adds the project's reference, for a list that spans projects. */
export default function ReportRow({ report, showProject = false }) {
  const navigation = useNavigation();
  const { origin, contents } = useReportDetails(report);
  const reference = useRecords((state) => state.projects.get(report.projectId)?.reference);
  const uploadState = useRecords((state) => state.uploadTasks.get(report.id)?.uploadState);

  const title = joinDetails([showProject && reference, report.title]);
  const badges = listBadges(report, uploadState);
  return (
    <Card
      accessibilityLabel={[title, ...badges.map((badge) => badge.label), origin, contents].join(', ')}
      onPress={() => navigation.navigate('ReportPreview', { reportId: report.id })}
      className="gap-3 p-3"
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="document-text-outline" />
        <View className="flex-1 gap-px">
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="meta" tone="secondary">
            {contents}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-3">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        <AppText variant="meta" tone="secondary" className="max-w-full">
          {origin}
        </AppText>
      </View>
    </Card>
  );
}
