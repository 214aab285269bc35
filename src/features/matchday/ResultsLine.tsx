import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPleno, getResultPleno, getResultSigns } from '@/domain/results';
import type { Matchday } from '@/shared/api/types';
import { Overline } from '@/shared/components/ui/Overline';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';

import { isMatchInPlay } from './matchdayStatus';

/** The 14 signs and the Pleno of a matchday. */
export function ResultsLine({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation(['matchday', 'common']);
  const signs = getResultSigns(matchday);
  const pleno = getResultPleno(matchday);
  const plenoText = pleno ? formatPleno(pleno) : t('undecided');
  const signsText = signs.map((sign) => sign ?? t('undecided')).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('resultsLabel', { signs: signsText })}. ${t('common:pleno')}: ${plenoText}`}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Overline>{t('results')}</Overline>
        <Text size="xs" tone="muted">
          {`${t('common:pleno')} `}
          <Text size="sm" weight={pleno ? 'heavy' : 'medium'}>
            {plenoText}
          </Text>
        </Text>
      </View>
      <SignStrip
        signs={signs.map((sign) => sign ?? '')}
        states={matchday.matches.map((match) => (isMatchInPlay(match) ? 'live' : 'idle'))}
      />
    </View>
  );
}
