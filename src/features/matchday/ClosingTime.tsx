import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Matchday } from '@/shared/api/types';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { MINUTE_MS } from '@/shared/time/clock';
import { useClockValue } from '@/shared/time/context';

import { useMatchdayStatus } from './hooks';
import { hasClosed } from './matchdayStatus';

export function ClosingTime({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation('matchday');
  const { formatShortDate, formatTime, formatWeekdayTime } = useFormatters();
  const { closesAt } = matchday;
  const isClosed = hasClosed(useMatchdayStatus(matchday));
  const minuteCount = useClockValue((now) =>
    Math.max(0, Math.ceil((Date.parse(closesAt) - now) / MINUTE_MS)),
  );

  const days = Math.floor(minuteCount / (24 * 60));
  const hours = Math.floor(minuteCount / 60) % 24;
  const unitBelowDays = hours > 0 ? 'hours' : 'minutes';
  const remaining = t(`remaining.${days > 0 ? 'days' : unitBelowDays}`, {
    days,
    hours,
    minutes: minuteCount % 60,
  });
  const tone = !isClosed && minuteCount <= 60 ? 'warning' : 'muted';

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={16} tone={tone} />
      <Text size="sm" tone={tone} className="flex-1">
        {isClosed
          ? t('closed', { date: formatShortDate(closesAt), time: formatTime(closesAt) })
          : t('closes', { time: formatWeekdayTime(closesAt), remaining })}
      </Text>
    </View>
  );
}
