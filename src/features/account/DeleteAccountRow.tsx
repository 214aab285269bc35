import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDraftStore } from '@/features/editor/draftStore';
import { useAccountRuntime } from '@/features/sync/context';
import { useToast } from '@/shared/components/feedback/Toast';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { ListRow } from '@/shared/components/ui/ListRow';
import { colors } from '@/shared/styles/theme';
import type { Account } from '@/state/session';

export function DeleteAccountRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('account');
  const runtime = useAccountRuntime();
  const draftStore = useDraftStore();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => runtime.deleteAccount(),
    onSuccess() {
      for (const { id, accountId } of draftStore.state.getState().drafts) {
        if (accountId === account.id) draftStore.removeDraft(id);
      }
      showToast({ message: t('deletion.success') });
    },
    onError: () => showToast({ message: t('deletion.failure'), tone: 'error' }),
  });

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('deletion.label')}
        isDisabled={isPending}
        trailing={isPending && <ActivityIndicator size="small" color={colors.muted} aria-hidden />}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('deletion.title')}
        message={t('deletion.message', { email: account.email })}
        choices={[
          { label: t('deletion.confirm'), variant: 'destructive', onPress: () => mutate() },
        ]}
      />
    </>
  );
}
