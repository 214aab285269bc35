import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { useToast } from '@/shared/components/feedback/Toast';
import { Button } from '@/shared/components/ui/Button';
import { TextField } from '@/shared/components/ui/TextField';
import { useServices } from '@/shared/services/context';
import { useSessionManager } from '@/state/session';

import { FormCard } from './FormCard';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH, extractCode } from './signInCode';
import { describeSignInError } from './signInErrors';
import type { CodeRequest } from './useCodeRequest';

const CODE_STYLE: TextStyle = {
  fontSize: 24,
  fontWeight: '800',
  letterSpacing: 8,
  textAlign: 'center',
};

interface CodeStepProps {
  email: string;
  codeRequest: CodeRequest;
  onChangeEmail(): void;
}

export function CodeStep({ email, codeRequest, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { clipboard } = useServices();
  const sessions = useSessionManager();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState<'incomplete' | 'nothingToPaste' | null>(null);
  const signIn = useMutation({ mutationFn: (digits: string) => sessions.signIn(email, digits) });

  const clearErrors = (): void => {
    setInputError(null);
    signIn.reset();
    codeRequest.clearError();
  };
  const submit = (digits: string): void => {
    if (signIn.isPending) return;
    clearErrors();
    if (digits.length === CODE_LENGTH) signIn.mutate(digits);
    else setInputError('incomplete');
  };
  const changeCode = (text: string): void => {
    const digits = extractCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    // A seventh digit changes nothing, and must not use up one of the code's five attempts.
    if (digits === code || signIn.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submit(digits);
    else clearErrors();
  };
  const pasteCode = async (): Promise<void> => {
    const digits = extractCode(await clipboard.getText().catch(() => ''));
    if (digits) changeCode(digits);
    else setInputError('nothingToPaste');
  };
  const resendCode = (): void => {
    clearErrors();
    codeRequest.send(() => {
      setCode('');
      showToast({ message: t('signIn.resent') });
    });
  };

  return (
    <>
      <FormCard
        icon="key-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email })}
      >
        <TextField
          label={t('signIn.codeLabel')}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => submit(code)}
          error={
            inputError
              ? t(`signIn.errors.${inputError}`)
              : describeSignInError(t, signIn.error ?? codeRequest.error)
          }
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          placeholder={'•'.repeat(CODE_LENGTH)}
          style={CODE_STYLE}
        />
        <View className="gap-2">
          <Button
            label={t('signIn.verify')}
            isLoading={signIn.isPending}
            onPress={() => submit(code)}
          />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('signIn.paste')}
            onPress={() => void pasteCode()}
          />
        </View>
      </FormCard>
      <View>
        <ResendButton codeRequest={codeRequest} onPress={resendCode} />
        <Button variant="ghost" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
