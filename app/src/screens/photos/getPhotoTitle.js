import { t } from '../../i18n/i18n.js';

/** The caption, or "Before photo" when there is none. */
export function getPhotoTitle({ annotation }) {
  return annotation.caption ?? t('photos.stagePhoto', { stage: t(`common.stages.${annotation.stage}`) });
}
