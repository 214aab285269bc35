import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { useClockValue } from '@/shared/time/context';

import type { InsightSource, MatchInsight } from './likelihood';

const SOURCES: InsightSource[] = ['odds', 'model', 'staff'];

interface SourceCaptionProps {
  insights: MatchInsight[] | undefined;
  className?: string;
}

/** Names the sources and the latest update of the percentages; nothing when there are none. */
export function SourceCaption({
  insights = [],
  className,
}: SourceCaptionProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const { formatMoment } = useFormatters();
  const updateTimes = insights
    .filter(({ source }) => source !== null)
    .map(({ updatedAt }) => Date.parse(updatedAt));
  const time = useClockValue((now) =>
    updateTimes.length > 0 ? formatMoment(Math.max(...updateTimes), now) : null,
  );
  if (time === null) return null;

  const names = SOURCES.filter((source) =>
    insights.some((insight) => insight.source === source),
  ).map((source) => t(`sources.${source}`));
  const last = names.pop();
  const sources = names.length > 0 ? t('sources.list', { others: names.join(', '), last }) : last;
  return (
    <Text size="xs" tone="muted" className={className}>
      {t('sources.caption', { sources, time })}
    </Text>
  );
}
