import { ApiError } from './api/apiError';
import { t } from './i18n';

/** Why something that needed the server failed, and what to do about it. */
export function failureText(error: Error): string {
  if (!(error instanceof ApiError)) return t('failure.device');
  if (error.code === 'no_server') return t('failure.noServer');
  if (error.status === 0) return t('failure.unreachable');
  if (error.status === 401) return t('failure.signedOut');
  if (error.status === 429) return t('failure.tooMany');
  return error.status >= 500 ? t('failure.server') : error.message;
}
