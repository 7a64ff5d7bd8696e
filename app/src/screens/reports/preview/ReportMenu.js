import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet from '../../../components/ActionSheet.js';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import { formatShortReportId } from '../../../reports/buildReportSnapshot.js';
import { joinDetails } from '../../../utils/format.js';
import { useReportDetails } from '../useReportDetails.js';

export default function ReportMenu({ report, onMakeNewVersion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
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
    <View>
      <IconButton icon="ellipsis-horizontal" label={t('reports.preview.actions')} onPress={() => setIsVisible(true)} />
      <ActionSheet isVisible={isVisible} title={report.title} actions={actions} onClose={() => setIsVisible(false)}>
        <AppText variant="small" tone="secondary" className="mb-3">
          {[identity, origin, contents].join('\n')}
        </AppText>
      </ActionSheet>
    </View>
  );
}
