import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/components/feedback/Toast';
import { useServices } from '@/shared/services/context';

/** Reports a failure only: Android answers "shared" even when the sheet was dismissed. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation('handoff');
  const { share } = useServices();
  const showToast = useToast();
  return async (text) => {
    await share(text).catch(() => showToast({ message: t('share.failure'), tone: 'error' }));
  };
}
