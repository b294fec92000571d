import { isErrorCode, type FieldError } from '@kennel/domain/errors';
import { ApiError } from '@/lib/api-error.ts';
import { i18n } from './i18n.ts';

export function getFieldErrorMessage({ code, limit }: FieldError): string {
  return i18n.t(`errors.${code}`, { limit });
}

/** Rounded up, so that a retry at that time is accepted. */
function formatDelay(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount < 60
    ? i18n.t('common.units.minutes', { count: minuteCount })
    : i18n.t('common.units.hours', { count: Math.ceil(minuteCount / 60) });
}

/** The text to show for anything that a request threw. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.internal_error');
  if (error.code === 'offline') return i18n.t('errors.offline');
  const { retryAfterSeconds } = error.body;
  if (typeof retryAfterSeconds === 'number')
    return i18n.t('common.states.retryAfter', { delay: formatDelay(retryAfterSeconds) });
  const { code, limit } = Object.values(error.fields)[0] ?? error.body;
  // A newer server can send a code that this version does not know.
  return getFieldErrorMessage({ code: isErrorCode(code) ? code : 'internal_error', limit });
}
