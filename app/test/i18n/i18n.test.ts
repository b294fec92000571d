import { act, renderHook } from '@testing-library/react-native';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { i18n } from '@/i18n/i18n.ts';
import { useFormat, type Format } from '@/i18n/use-format.ts';
import { ApiError } from '@/lib/api-error.ts';

test.each<[string, string, (format: Format) => string]>([
  ['en', '3\u00a0April 2021', (format) => format.formatDay('2021-04-03')],
  ['fr', '1er\u00a0mars', (format) => format.formatDay('2027-03-01')],
  ['fr', '21\u00a0mars', (format) => format.formatDay('2027-03-21')],
  ['en', '11 – 15\u00a0March', (format) => format.formatDayRange('2027-03-11', '2027-03-15')],
  [
    'en',
    '29\u00a0May – 8\u00a0June',
    (format) => format.formatDayRange('2027-05-29', '2027-06-08'),
  ],
  ['en', '4 h 05', (format) => format.formatDuration(245)],
  ['en', '23 months', (format) => format.formatAge('2025-01-09', '2027-01-08')],
  ['fr', '2 ans', (format) => format.formatAge('2025-01-08', '2027-01-08')],
  ['fr', '4,0', (format) => format.formatNumber(4, 1)],
  ['en', '6.25%', (format) => format.formatPercent(0.0625)],
  ['en', '1999–00', (format) => format.formatSeason(1999)],
])('language %s writes "%s"', async (language, expectedText, formatValue) => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  await act(() => i18n.changeLanguage(language));
  expect(formatValue(renderHook(useFormat).result.current)).toBe(expectedText);
});

test.each([
  [20, '1 minute'],
  [850, '15 minutes'],
  [43_000, '12 hours'],
])('a rate limit of %i seconds asks to wait %s', async (retryAfterSeconds, delay) => {
  await act(() => i18n.changeLanguage('en'));
  const error = new ApiError(429, { code: 'rate_limited', message: '', retryAfterSeconds });
  expect(getErrorMessage(error)).toBe(`Too many attempts. Try again in ${delay}.`);
});
