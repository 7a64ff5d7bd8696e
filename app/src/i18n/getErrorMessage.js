import { getErrorCode } from '../services/errors.js';
import { t } from './i18n.js';

export function getErrorCodeMessage(code) {
  return t([`errors.codes.${code}`, 'errors.codes.unknown']);
}

export function getErrorMessage(error) {
  return getErrorCodeMessage(getErrorCode(error));
}
