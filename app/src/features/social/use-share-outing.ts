import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';

/** The link grants nothing: it opens the outing only for a signed-in user who may see it. */
export function useShareOuting(): (outingId: string) => Promise<void> {
  const { t } = useTranslation();
  const { getWebAppUrl, shareLink, showToast } = useDevice();
  return async (outingId) => {
    try {
      const outcome = await shareLink(`${getWebAppUrl()}/outings/${outingId}`);
      if (outcome === 'copied') showToast(t('social.share.copied'));
    } catch {
      showToast(t('social.share.failed'), 'error');
    }
  };
}
