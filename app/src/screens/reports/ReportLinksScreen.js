import { LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../components/Banner.js';
import EmptySection from '../../components/EmptySection.js';
import FormIntroduction from '../../components/FormIntroduction.js';
import FormScreen from '../../components/FormScreen.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Section from '../../components/Section.js';
import Skeleton from '../../components/Skeleton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { getErrorMessage } from '../../i18n/getErrorMessage.js';
import LinkRow from './links/LinkRow.js';
import { useReportLinks } from './links/useReportLinks.js';

export default function ReportLinksScreen({ route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { reportLinks, uploads } = useWorkspaceServices();
  const { runAction, isRunning } = useAsyncAction();
  const { links, error, reload } = useReportLinks(reportId);
  const isOffline = useIsOffline();
  const uploadProgress = useStore(uploads.state, (state) => state.progressById.get(reportId));
  const messageValues = useRecords((state) => ({
    title: state.reports.get(reportId)?.title,
    companyName: state.workspace.name,
  }));

  async function shareNewLink() {
    const { url } = await reportLinks.createLink(reportId);
    reload();
    await sharing.shareLink({ url, message: t('sharing.links.message', messageValues) });
  }

  return (
    <FormScreen
      title={t('sharing.links.title')}
      note={
        uploadProgress !== undefined && t('sharing.links.uploading', { percentage: Math.round(uploadProgress * 100) })
      }
      submitLabel={t('sharing.links.create')}
      submitIcon="link-outline"
      isSubmitting={isRunning}
      isSubmitDisabled={isOffline}
      onSubmit={() => runAction(shareNewLink)}
    >
      <FormIntroduction
        icon="link-outline"
        title={t('sharing.links.headline')}
        message={t('sharing.links.explanation', { count: LIMITS.reportLinkLifetimeDays })}
      />
      <OfflineBanner message={t('sharing.links.offline')} />
      {error && !isOffline && (
        <Banner
          tone="danger"
          title={t('sharing.links.loadFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common.tryAgain'), onPress: reload }}
        />
      )}
      {!links && !error && (
        <Section title={t('sharing.links.listTitle')}>
          <Skeleton className="h-[92px] rounded-card" />
        </Section>
      )}
      {links && (
        <Section title={t('sharing.links.listTitle')}>
          {links.length === 0 && <EmptySection icon="eye-outline" message={t('sharing.links.empty')} />}
          {links.map((link) => (
            <LinkRow key={link.id} link={link} onRevoked={reload} />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}
