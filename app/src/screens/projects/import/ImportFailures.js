import { LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';
import { getErrorCodeMessage } from '../../../i18n/getErrorMessage.js';
import { formatByteCount } from '../../../utils/format.js';

const LIMIT_VALUES = { maxSize: formatByteCount(LIMITS.photoBytes), maxMegapixels: LIMITS.photoPixels / 1_000_000 };

export default function ImportFailures({ failures }) {
  const { t } = useTranslation();
  return (
    <View className="mt-3 gap-2">
      {failures.map(({ index, fileName, code }) => (
        <ListRow
          key={index}
          left={<IconTile icon="alert-circle-outline" isDestructive />}
          title={fileName ?? t('projects.import.unnamedFile', { position: index + 1 })}
          subtitle={t(`projects.import.reasons.${code}`, { ...LIMIT_VALUES, defaultValue: getErrorCodeMessage(code) })}
        />
      ))}
    </View>
  );
}
