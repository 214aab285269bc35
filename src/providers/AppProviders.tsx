import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { DraftStoreContext } from '@/features/editor/draftStore';
import { MatchdayCacheContext } from '@/features/matchday/matchdayCache';
import { AccountProvider } from '@/features/sync/AccountProvider';
import { ApiContext } from '@/shared/api/context';
import { ToastProvider } from '@/shared/components/feedback/Toast';
import { ServicesContext } from '@/shared/services/context';
import { ClockContext } from '@/shared/time/context';
import { SettingsContext } from '@/state/settings';

import { LanguageProvider } from './LanguageProvider';
import { connectQueryClient } from './queryClient';
import type { Runtime } from './runtime';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  const { services, queryClient } = runtime;
  useEffect(() => connectQueryClient(queryClient, services), [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <ClockContext value={runtime.clock}>
        <ApiContext value={runtime.api}>
          <QueryClientProvider client={queryClient}>
            <MatchdayCacheContext value={runtime.matchdayCache}>
              <SettingsContext value={runtime.settingsStore}>
                <DraftStoreContext value={runtime.draftStore}>
                  <LanguageProvider>
                    <ToastProvider>
                      <AccountProvider>{children}</AccountProvider>
                    </ToastProvider>
                  </LanguageProvider>
                </DraftStoreContext>
              </SettingsContext>
            </MatchdayCacheContext>
          </QueryClientProvider>
        </ApiContext>
      </ClockContext>
    </ServicesContext>
  );
}
