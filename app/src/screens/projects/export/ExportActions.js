import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';
import SaveAndShareBar from '../../../components/SaveAndShareBar.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { formatByteCount } from '../../../utils/format.js';

export default function ExportActions({ run, byteCount, isOffline, onStart, onCancel }) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();

  if (run.status === 'ready') {
    const { uri } = run.archive;
    return (
      <SaveAndShareBar
        savedMessage={t('sharing.export.saved')}
        onSave={() => sharing.saveFiles([uri])}
        onShare={(anchor) => sharing.shareFile({ uri, mimeType: 'application/zip', anchor })}
      />
    );
  }
  if (run.status === 'running') {
    return (
      <BottomBar isNarrow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} className="grow" />
      </BottomBar>
    );
  }
  return (
    <BottomBar isNarrow note={byteCount > 0 && t('sharing.export.size', { size: formatByteCount(byteCount) })}>
      <Button
        label={t(run.status === 'failed' ? 'common.tryAgain' : 'sharing.export.start')}
        icon="download-outline"
        isDisabled={isOffline}
        onPress={onStart}
        className="grow"
      />
    </BottomBar>
  );
}
