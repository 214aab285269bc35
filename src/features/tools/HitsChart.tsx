import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { MatchdayHits } from '@/domain/seasonTotals';
import { MIN_PRIZE_HITS, ROW_COUNT } from '@/domain/types';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';

const POINTS_PER_HIT = 9;
/** The height of the labels above and below a bar, which do not follow the font scale. */
const LABEL_HEIGHT = 20;
const PLOT_HEIGHT = ROW_COUNT * POINTS_PER_HIT + 2 * LABEL_HEIGHT;

const BOUGHT_CLASSES = 'bg-primary';
const NOT_BOUGHT_CLASSES = 'border border-muted bg-elevated';

function Bar({ matchdayNumber, hits, isBought }: MatchdayHits): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const label = [
    t('common:matchday', { number: matchdayNumber }),
    t('season.hits', { count: hits }),
    t(isBought ? 'season.boughtLegend' : 'season.notBoughtLegend'),
  ].join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-w-7 max-w-14 flex-1 items-center justify-end"
    >
      <Text
        size="xs"
        weight="bold"
        isTabular
        allowFontScaling={false}
        className="mb-0.5 bg-surface px-0.5"
      >
        {hits}
      </Text>
      <View
        className={`min-h-0.5 w-4 rounded-t ${isBought ? BOUGHT_CLASSES : NOT_BOUGHT_CLASSES}`}
        style={{ height: hits * POINTS_PER_HIT }}
      />
      <View className="justify-end" style={{ height: LABEL_HEIGHT }}>
        <Text size="xs" tone="muted" isTabular allowFontScaling={false}>
          {matchdayNumber}
        </Text>
      </View>
    </View>
  );
}

function LegendItem({ label, className }: { label: string; className: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`w-3 rounded-sm ${className}`} />
      <Text size="xs" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** One bar a matchday. A long season scrolls, and opens on its latest matchdays. */
export function HitsChart({ results }: { results: readonly MatchdayHits[] }): ReactElement {
  const { t } = useTranslation('tools');
  const scrollView = useRef<ScrollView>(null);

  return (
    <Card className="gap-3 p-3">
      <View>
        <View
          className="absolute inset-x-0 h-px bg-secondary"
          style={{ bottom: LABEL_HEIGHT + MIN_PRIZE_HITS * POINTS_PER_HIT }}
        />
        <View
          className="absolute inset-x-0 h-px bg-elevated"
          style={{ bottom: LABEL_HEIGHT - 1 }}
        />
        <ScrollView
          ref={scrollView}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        >
          <View className="grow flex-row" style={{ height: PLOT_HEIGHT }}>
            {results.map((result) => (
              <Bar key={result.matchdayNumber} {...result} />
            ))}
          </View>
        </ScrollView>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem label={t('season.boughtLegend')} className={`h-3 ${BOUGHT_CLASSES}`} />
        <LegendItem label={t('season.notBoughtLegend')} className={`h-3 ${NOT_BOUGHT_CLASSES}`} />
        <LegendItem label={t('season.prizeLegend')} className="h-0.5 bg-secondary" />
      </View>
    </Card>
  );
}
