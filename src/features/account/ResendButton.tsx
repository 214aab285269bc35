import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { SECOND_MS } from '@/shared/time/clock';
import { useClockValue } from '@/shared/time/context';

import type { CodeRequest } from './useCodeRequest';

interface ResendButtonProps {
  codeRequest: CodeRequest;
  onPress(): void;
}

/** Shows a countdown in place of the button until the server will send another code. */
export function ResendButton({ codeRequest, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const remainingSeconds = useClockValue((now) =>
    Math.max(0, Math.ceil((codeRequest.resendTime - now) / SECOND_MS)),
  );

  if (remainingSeconds === 0) {
    return (
      <Button
        variant="ghost"
        icon="refresh"
        label={t('signIn.resend')}
        isLoading={codeRequest.isSending}
        onPress={onPress}
      />
    );
  }
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return (
    <View className="min-h-12 justify-center">
      <Text size="sm" tone="muted" isTabular className="text-center">
        {t('signIn.resendCountdown', { time: `${Math.floor(remainingSeconds / 60)}:${seconds}` })}
      </Text>
    </View>
  );
}
