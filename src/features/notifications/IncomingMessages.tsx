import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRefreshAll } from '@/features/matchday/hooks';
import type { PushGateway, PushMessage } from '@/shared/services/pushGateway';
import { SECOND_MS } from '@/shared/time/clock';

import { MessageBanner } from './MessageBanner';
import { useNavigateToMatchday } from './useNavigateToMatchday';

const BANNER_DURATION_MS = 8 * SECOND_MS;

/** A message carries no data for the screens: it is the reason to refetch them. */
export function IncomingMessages({ push }: { push: PushGateway }): ReactElement | null {
  const refreshAll = useRefreshAll();
  const navigateToMatchday = useNavigateToMatchday();
  const [bannerMessage, setBannerMessage] = useState<PushMessage | null>(null);

  const openMessage = ({ matchdayId }: PushMessage): void => {
    setBannerMessage(null);
    if (matchdayId !== null) void navigateToMatchday(matchdayId);
  };

  const handleMessage = useEffectEvent((message: PushMessage) => {
    void refreshAll();
    if (message.wasOpened) openMessage(message);
    else setBannerMessage(message);
  });
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);

  useEffect(() => {
    if (!bannerMessage) return;
    AccessibilityInfo.announceForAccessibility(`${bannerMessage.title}. ${bannerMessage.body}`);
    const timer = setTimeout(() => setBannerMessage(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bannerMessage]);

  return (
    bannerMessage && (
      <MessageBanner
        message={bannerMessage}
        onOpen={() => openMessage(bannerMessage)}
        onDismiss={() => setBannerMessage(null)}
      />
    )
  );
}
