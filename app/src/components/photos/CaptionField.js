import { LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRecords } from '../../hooks/useRecords.js';
import { parseCaption } from '../../services/photos/createCaptionDrafts.js';
import TextField from '../TextField.js';

/** Edits the draft of `photo` in `drafts`. Other props go to the TextField. */
export default function CaptionField({ photo, drafts, ...fieldProps }) {
  const { t } = useTranslation();
  const typedText = useStore(drafts.state, (state) => state.textByPhotoId[photo.id]);
  const overlongText = useRecords((state) => state.preferences.overlongCaptions?.[photo.id]);
  const text = typedText ?? overlongText ?? photo.annotation.caption ?? '';
  const isValid = parseCaption(text).success;
  return (
    <TextField
      multiline
      label={t('photos.caption.label')}
      placeholder={t('photos.caption.placeholder')}
      value={text}
      onChangeText={(newText) => drafts.setText(photo.id, newText)}
      characterLimit={LIMITS.captionLength}
      error={isValid ? undefined : t('photos.caption.tooLong', { maximum: LIMITS.captionLength })}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}
