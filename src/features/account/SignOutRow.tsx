import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSync } from '@/features/sync/useSync';
import { useToast } from '@/shared/components/feedback/Toast';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { ListRow } from '@/shared/components/ui/ListRow';
import { useSessionManager } from '@/state/session';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const sessions = useSessionManager();
  const showToast = useToast();
  const { pendingCount, rejectedCount, retry } = useSync();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = pendingCount + rejectedCount;

  const signOut = (): void => {
    sessions.signOut().then(
      () => showToast({ message: t('signOut.success') }),
      () => showToast({ message: t('signOut.failure'), tone: 'error' }),
    );
  };
  const syncChoices = pendingCount > 0 ? [{ label: t('signOut.syncNow'), onPress: retry }] : [];

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="muted"
        title={t('signOut.label')}
        trailing={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={count > 0 ? t('signOut.pendingTitle', { count }) : t('signOut.title')}
        message={count > 0 ? t('signOut.pendingMessage', { count }) : t('signOut.message')}
        choices={[
          ...syncChoices,
          {
            label: count > 0 ? t('signOut.anyway') : t('signOut.label'),
            variant: count > 0 ? 'secondary' : 'primary',
            onPress: signOut,
          },
        ]}
      />
    </>
  );
}
