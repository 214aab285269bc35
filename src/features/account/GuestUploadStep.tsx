import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { useSyncCounts } from '@/state/coupons';

import { FormCard } from './FormCard';
import { useGuestUpload } from './useGuestUpload';

/** The last step of signing in. It closes the screen once the guest has no coupon to offer. */
export function GuestUploadStep(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { localCount: count } = useSyncCounts();
  const { upload, isUploading, isUploaded } = useGuestUpload();
  // An unreadable coupon stays with the guest, so the count alone may never reach 0.
  const isFinished = count === 0 || isUploaded;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (isFinished) return null;
  return (
    <FormCard
      icon="cloud-upload-outline"
      title={t('guestUpload.title', { count })}
      message={t('guestUpload.message', { count })}
    >
      <View className="gap-2">
        <Button
          label={t('guestUpload.accept', { count })}
          isLoading={isUploading}
          onPress={upload}
        />
        <Button
          variant="secondary"
          label={t('guestUpload.decline')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </FormCard>
  );
}
