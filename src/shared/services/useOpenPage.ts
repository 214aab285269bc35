import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/Toast';
import { useServices } from './context';

/** Opens a web page in the system browser, and reports a failure to the user. */
export function useOpenPage(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  const showToast = useToast();
  return (url) =>
    openBrowser(url).catch(() => showToast({ message: t('browserFailure'), tone: 'error' }));
}
