import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/shared/api/types';
import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

import { FormRow } from './FormRow';
import type { MatchInsight } from './likelihood';
import { LikelihoodCard } from './LikelihoodCard';
import { MissingDataNote } from './MissingDataNote';
import { PastMatchRow } from './PastMatchRow';
import { PlenoCard } from './PlenoCard';

interface InsightSectionsProps {
  match: Match;
  insight: MatchInsight;
}

export function InsightSections({ match, insight }: InsightSectionsProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMonth } = useFormatters();
  const hasForm = insight.homeForm !== '' || insight.awayForm !== '';
  const formOrder = (
    <Text size="xs" tone="muted">
      {t('form.order')}
    </Text>
  );

  return (
    <>
      {insight.pleno && (
        <Section title={t('pleno.title')}>
          <PlenoCard match={match} pleno={insight.pleno} />
        </Section>
      )}
      <Section title={t('likelihood.title')}>
        <LikelihoodCard match={match} insight={insight} />
      </Section>
      <Section title={t('form.title')} trailing={hasForm && formOrder}>
        {hasForm ? (
          <RowCard>
            <FormRow team={match.homeTeam} form={insight.homeForm} results={insight.homeResults} />
            <FormRow team={match.awayTeam} form={insight.awayForm} results={insight.awayResults} />
          </RowCard>
        ) : (
          <RowCard>
            <MissingDataNote message={t('form.missingForBoth')} />
          </RowCard>
        )}
      </Section>
      <Section title={t('headToHead.title')}>
        <RowCard>
          {insight.headToHead.length === 0 && <MissingDataNote message={t('headToHead.missing')} />}
          {insight.headToHead.map((meeting, index) => (
            <PastMatchRow key={index} pastMatch={meeting} formatDate={formatMonth} />
          ))}
        </RowCard>
      </Section>
      <Text size="xs" tone="muted" className="px-4 pt-1 text-center">
        {t('disclaimer')}
      </Text>
    </>
  );
}
