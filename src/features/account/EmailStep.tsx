import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/feedback/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { TextField } from '@/shared/components/ui/TextField';

import { FormCard } from './FormCard';
import { describeSignInError, getErrorCode } from './signInErrors';
import type { CodeRequest } from './useCodeRequest';
import { useServerCheck } from './useServerCheck';

/** Catches typing mistakes only; the server decides what a valid address is. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  email: string;
  codeRequest: CodeRequest;
  onEmailChange(email: string): void;
  onContinue(): void;
}

export function EmailStep({
  email,
  codeRequest,
  onEmailChange,
  onContinue,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const server = useServerCheck();
  const [isMalformed, setIsMalformed] = useState(false);
  const errorCode = getErrorCode(codeRequest.error);
  const isUnreachable = server.isUnreachable || errorCode === 'network';
  const requestError = isUnreachable ? null : describeSignInError(t, codeRequest.error);

  const changeEmail = (text: string): void => {
    setIsMalformed(false);
    codeRequest.clearError();
    onEmailChange(text);
  };
  const submit = (): void => {
    if (isUnreachable || codeRequest.isSending) return;
    if (EMAIL_PATTERN.test(email.trim())) codeRequest.send(onContinue);
    else setIsMalformed(true);
  };
  const retry = (): void => {
    codeRequest.clearError();
    server.check();
  };

  return (
    <>
      {isUnreachable && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('signIn.unreachableTitle')}
          message={t('signIn.unreachableMessage')}
          action={{
            label: t(server.isChecking ? 'signIn.checking' : 'signIn.retry'),
            onPress: retry,
          }}
        />
      )}
      <FormCard
        icon="mail-outline"
        title={t('signIn.emailTitle')}
        message={t('signIn.emailMessage')}
      >
        <TextField
          label={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          value={email}
          onChangeText={changeEmail}
          onSubmitEditing={submit}
          error={isMalformed ? t('signIn.errors.invalid_request') : requestError}
          readOnly={codeRequest.isSending}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <Button
          label={t('signIn.sendCode')}
          isDisabled={isUnreachable}
          isLoading={codeRequest.isSending}
          onPress={submit}
        />
        {errorCode === 'rate_limited' && (
          <Button variant="secondary" label={t('signIn.haveCode')} onPress={onContinue} />
        )}
        <Text size="xs" tone="muted" className="text-center">
          {t('signIn.newAccount')}
        </Text>
      </FormCard>
      <Button variant="ghost" label={t('signIn.stayGuest')} onPress={() => navigation.goBack()} />
    </>
  );
}
