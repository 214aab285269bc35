import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/components/feedback/Toast';
import { useServices } from '@/shared/services/context';

export const OPERATOR_URL = 'https://juegos.loteriasyapuestas.es/jugar/la-quiniela/apuesta/';

export function useOpenOperatorPage(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  const showToast = useToast();
  return (url) =>
    openBrowser(url).catch(() => showToast({ message: t('browserFailure'), tone: 'error' }));
}
