import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import ListRow from '../../../components/ListRow.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { formatDateTime } from '../../../utils/format.js';
import SignatureDrawing from './SignatureDrawing.js';
import SignOffSheet from './SignOffSheet.js';

function SignedRow({ signOff: { name, strokes, signedAt }, onRemove }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  function handleRemove() {
    requestConfirmation({
      title: t('reports.signOff.removeTitle'),
      message: t('reports.signOff.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: onRemove,
    });
  }

  return (
    <ListRow
      left={
        <View className="h-11 w-[72px] rounded-tile border border-border bg-paper">
          <SignatureDrawing strokes={strokes} strokeScale={2.5} />
        </View>
      }
      title={t('reports.signedBy', { name })}
      subtitle={formatDateTime(signedAt)}
      right={
        <IconButton variant="plain" icon="trash-outline" label={t('reports.signOff.remove')} onPress={handleRemove} />
      }
    />
  );
}

/** `signOff` is `{ name, strokes, signedAt, tzOffsetMin }` or null. */
export default function SignOffRow({ signOff, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (signOff) return <SignedRow signOff={signOff} onRemove={() => onChange(null)} />;
  return (
    <View>
      <ListRow
        icon="create-outline"
        title={t('reports.signOff.title')}
        subtitle={t('reports.signOff.prompt')}
        onPress={() => setIsSheetVisible(true)}
      />
      {/* It stays mounted while hidden, so a stray tap on the backdrop loses neither the name nor the strokes. */}
      <SignOffSheet isVisible={isSheetVisible} onSign={onChange} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
