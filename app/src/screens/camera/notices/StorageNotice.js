import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import OverlayLabel from '../../../components/photos/OverlayLabel.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { formatByteCount } from '../../../utils/format.js';

// About fifty 12-megapixel photos.
const LOW_STORAGE_BYTES = 200 * 1024 * 1024;

/** Reads the free space again whenever `shotCount` changes. */
export default function StorageNotice({ shotCount }) {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const [freeByteCount, setFreeByteCount] = useState(null);

  useEffect(() => {
    files.getFreeByteCount().then(setFreeByteCount, () => setFreeByteCount(null));
  }, [files, shotCount]);

  if (freeByteCount === null || freeByteCount >= LOW_STORAGE_BYTES) return null;
  return (
    <OverlayLabel
      role="alert"
      icon="warning"
      iconTone="warning"
      label={t('camera.lowStorage', { size: formatByteCount(freeByteCount) })}
    />
  );
}
