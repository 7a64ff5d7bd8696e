import { t } from './i18n.js';

/** A zod error map: words a validation issue for the user. */
export function getIssueMessage(issue) {
  switch (issue.code) {
    case 'too_small':
      return issue.minimum > 1 ? t('errors.field.tooShort', { minimum: issue.minimum }) : t('errors.field.required');
    case 'too_big':
      return t('errors.field.tooLong', { maximum: issue.maximum });
    case 'invalid_format':
      return t([`errors.format.${issue.format}`, 'errors.field.invalid']);
    case 'invalid_type':
      return t('errors.field.required');
    default:
      return t('errors.field.invalid');
  }
}
