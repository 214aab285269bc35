import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { useSession } from '@/state/session';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { GuestUploadStep } from './GuestUploadStep';
import { useCodeRequest } from './useCodeRequest';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { account, expiredEmail } = useSession();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeStep, setIsCodeStep] = useState(false);
  const codeRequest = useCodeRequest(email.trim());

  const showStep = (isCode: boolean): void => {
    codeRequest.clearError();
    setIsCodeStep(isCode);
  };

  return (
    <Screen>
      <StackHeader title={t('signIn.title')} />
      <ScreenContent>
        {account && <GuestUploadStep />}
        {!account && isCodeStep && (
          <CodeStep
            email={email.trim()}
            codeRequest={codeRequest}
            onChangeEmail={() => showStep(false)}
          />
        )}
        {!account && !isCodeStep && (
          <EmailStep
            email={email}
            codeRequest={codeRequest}
            onEmailChange={setEmail}
            onContinue={() => showStep(true)}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
