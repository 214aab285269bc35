import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSync } from '@/features/sync/useSync';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { ListRow } from '@/shared/components/ui/ListRow';
import { colors } from '@/shared/styles/theme';

import { useGuestUpload } from './useGuestUpload';

function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('account');
  const { status, pendingCount, retry } = useSync();
  const isUpToDate = status === 'idle' && pendingCount === 0;
  const isSyncing = status === 'syncing';
  const warningTone = isSyncing ? 'primary' : 'warning';
  return (
    <ListRow
      icon={isUpToDate ? 'cloud-done-outline' : 'cloud-upload-outline'}
      tone={isUpToDate ? 'success' : warningTone}
      title={
        pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t(`sync.title.${status}`)
      }
      description={t(`sync.description.${status}`)}
      trailing={
        isSyncing ? (
          <ActivityIndicator size="small" color={colors.muted} aria-hidden />
        ) : (
          <Icon name="refresh" size={18} tone="muted" />
        )
      }
      onPress={() => void retry()}
    />
  );
}

function GuestCouponsRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('account');
  const { upload } = useGuestUpload();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        tone="link"
        title={t('sync.local', { count })}
        description={t('sync.localDescription', { count })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('guestUpload.title', { count })}
        message={t('guestUpload.message', { count })}
        cancelLabel={t('guestUpload.decline')}
        choices={[{ label: t('guestUpload.accept', { count }), onPress: upload }]}
      />
    </>
  );
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { rejectedCount, localCount } = useSync();
  return (
    <Section title={t('sections.coupons')}>
      <RowCard>
        <SyncStatusRow />
        {rejectedCount > 0 && (
          <ListRow
            icon="cloud-offline-outline"
            tone="error"
            title={t('sync.rejected', { count: rejectedCount })}
            description={t('sync.rejectedDescription', { count: rejectedCount })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Coupons' })}
          />
        )}
        {localCount > 0 && <GuestCouponsRow count={localCount} />}
      </RowCard>
    </Section>
  );
}
