import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Matchday } from '@/shared/api/types';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';

interface MatchdaySelectorProps {
  matchdays: Matchday[];
  selected: Matchday;
  onSelect(matchdayId: string): void;
}

export function MatchdaySelector({
  matchdays,
  selected,
  onSelect,
}: MatchdaySelectorProps): ReactElement {
  const { t } = useTranslation(['matchday', 'common']);
  const index = matchdays.indexOf(selected);
  const previous = matchdays[index - 1];
  const next = matchdays[index + 1];

  return (
    <Card className="flex-row items-center p-1">
      <IconButton
        icon="chevron-back"
        label={t('previous')}
        isDisabled={!previous}
        onPress={() => previous && onSelect(previous.id)}
      />
      <View aria-live="polite" className="flex-1 items-center">
        <Text role="heading" size="sm" weight="heavy" className="uppercase tracking-widest">
          {t('common:matchday', { number: selected.number })}
        </Text>
        <Text size="xs" tone="muted">
          {t('common:season', { season: selected.season })}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('next')}
        isDisabled={!next}
        onPress={() => next && onSelect(next.id)}
      />
    </Card>
  );
}
