import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import { useIsOffline } from '../../api/useIsOffline';
import { useFormatters } from '../../i18n/formatters';
import { useClock, useClockValue } from '../../time/context';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/** The part of a query result that describes how loading went. */
export interface LoadState {
  isError: boolean;
  error: Error | null;
  isFetching: boolean;
  /** On the phone's own clock, as TanStack Query records it. */
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

interface LoadStateProps {
  query: LoadState;
  /** Replaces "Couldn't load matchday — retry". */
  failureTitle?: string;
}

/** Stays true after a reconnection until the query is answered, so that no error flashes by. */
function useIsQueryOffline({ error }: LoadState): boolean {
  return useIsOffline() || (error instanceof ApiError && error.wasOffline);
}

/** When the data on screen was received, as text. */
export function useUpdateTime(dataUpdatedAt: number): string {
  const { formatMoment } = useFormatters();
  const updatedAt = useClock().correctTime(dataUpdatedAt);
  return useClockValue((now) => formatMoment(updatedAt, now));
}

/** Shown above cached data while offline or after a failed refresh; otherwise nothing. */
export function StaleDataBanner({
  query,
  failureTitle,
  className,
}: LoadStateProps & { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);
  const time = useUpdateTime(query.dataUpdatedAt);

  if (isOffline) {
    return (
      <Banner
        className={className}
        tone="warning"
        icon="cloud-offline-outline"
        title={t('offline.banner', { time })}
      />
    );
  }
  if (!query.isError) return null;
  return (
    <Banner
      className={className}
      tone="error"
      icon="alert-circle-outline"
      title={failureTitle ?? t('loadFailure.title')}
      message={t('loadFailure.lastUpdate', { time })}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}

/** Shown instead of data when a load failed with nothing cached. */
export function LoadFailure({ query, failureTitle }: LoadStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? t('offline.title') : (failureTitle ?? t('loadFailure.title'))}
      message={isOffline ? t('offline.message') : t('loadFailure.message')}
      action={{
        label: t('retry'),
        icon: 'refresh',
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
