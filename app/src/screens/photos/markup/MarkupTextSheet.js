import { MARKUP_LIMITS, markupTextSchema } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import Sheet from '../../../components/Sheet.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useCloseSheet } from '../../../hooks/useCloseSheet.js';

function TextForm({ form, onSubmit }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const handleSubmit = form.handleSubmit(({ text }) =>
    closeSheet(() => {
      onSubmit(text);
      form.reset();
    }),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label={t('markup.textLabel')}
        placeholder={t('markup.textPlaceholder')}
        characterLimit={MARKUP_LIMITS.textLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('markup.textSubmit')} onPress={handleSubmit} className="mt-4" />
    </>
  );
}

/** Text that was typed but not added is still there when the sheet opens again. */
export default function MarkupTextSheet({ isVisible, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({ schema: markupTextSchema, defaultValues: { text: '' } });
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('markup.textTitle')}>
      <TextForm form={form} onSubmit={onSubmit} />
    </Sheet>
  );
}
