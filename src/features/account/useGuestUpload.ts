import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountRuntime } from '@/features/sync/context';
import { useToast } from '@/shared/components/feedback/Toast';

interface GuestUpload {
  upload(): void;
  isUploading: boolean;
  isUploaded: boolean;
}

export function useGuestUpload(): GuestUpload {
  const { t } = useTranslation('account');
  const runtime = useAccountRuntime();
  const showToast = useToast();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => runtime.uploadGuestCoupons(),
    onError: () => showToast({ message: t('guestUpload.failure'), tone: 'error' }),
  });
  return { upload: () => mutate(), isUploading: isPending, isUploaded: isSuccess };
}
