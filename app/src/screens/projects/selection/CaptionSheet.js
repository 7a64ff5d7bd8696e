import { annotationSchema, LIMITS } from '@workmark/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import Sheet from '../../../components/Sheet.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useCloseSheet } from '../../../hooks/useCloseSheet.js';
import { buildAnnotationEdit } from '../../../services/photos/bulkEdits.js';

const captionFormSchema = annotationSchema.pick({ caption: true });

function SubmitButton({ form, hasCaptions, onSubmit }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isBlank = useWatch({ control: form.control, name: 'caption' }).trim() === '';
  const isRemoval = isBlank && hasCaptions;
  return (
    <Button
      variant={isRemoval ? 'danger' : 'primary'}
      label={t(isRemoval ? 'projects.selection.removeCaption' : 'photos.caption.save')}
      isDisabled={isBlank && !hasCaptions}
      onPress={form.handleSubmit(({ caption }) => closeSheet(() => onSubmit(caption)))}
    />
  );
}

export default function CaptionSheet({ isVisible, photos, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({ schema: captionFormSchema, defaultValues: { caption: '' } });
  const count = photos.length;
  const captionCount = photos.filter((photo) => photo.annotation.caption).length;

  function applyCaption(caption) {
    const message = t(caption ? 'projects.selection.captioned' : 'projects.selection.captionRemoved', { count });
    onApply(buildAnnotationEdit(photos, 'caption', caption), message);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('projects.selection.captionTitle', { count })}
      footer={<SubmitButton form={form} hasCaptions={captionCount > 0} onSubmit={applyCaption} />}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="caption"
        label={t('projects.selection.newCaption')}
        hint={captionCount > 0 ? t('projects.selection.captionReplaces', { count: captionCount }) : undefined}
        characterLimit={LIMITS.captionLength}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
