import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../components/ActionMenu.js';
import AppText from '../../../components/AppText.js';
import { useReportDetails } from '../../../hooks/useReportDetails.js';
import { formatShortReportId } from '../../../reports/buildReportSnapshot.js';
import { joinDetails } from '../../../utils/format.js';

export default function ReportMenu({ report, onMakeNewVersion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin, contents } = useReportDetails(report);
  const identity = joinDetails([
    t('reports.preview.reportId', { shortId: formatShortReportId(report.id) }),
    report.signedBy && t('reports.signedBy', { name: report.signedBy }),
  ]);
  const actions = [
    {
      label: t('sharing.links.title'),
      description: t('sharing.links.menuDescription'),
      icon: 'link-outline',
      onPress: () => navigation.navigate('ReportLinks', { reportId: report.id }),
    },
    {
      label: t('reports.newVersion'),
      description: t('reports.preview.newVersionDescription'),
      icon: 'duplicate-outline',
      onPress: onMakeNewVersion,
    },
  ];

  return (
    <ActionMenu label={t('reports.preview.actions')} title={report.title} actions={actions}>
      <AppText variant="small" tone="secondary" className="mb-3">
        {[identity, origin, contents].join('\n')}
      </AppText>
    </ActionMenu>
  );
}
