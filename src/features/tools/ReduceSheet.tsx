import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCombinations } from '@/domain/picks';
import {
  countReducedBets,
  findOfficialReduction,
  GUARANTEED_HITS,
  type Reduction,
} from '@/domain/reductions';
import { MIN_PRIZE_HITS } from '@/domain/types';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';
import { BottomSheet } from '@/shared/components/layout/BottomSheet';
import { Text } from '@/shared/components/ui/Text';

import { ReductionOption } from './ReductionOption';

interface ReductionChoiceProps {
  onClose(): void;
  matchday: Matchday;
  /** Rows may be empty. */
  picks: string[];
  reduction: Reduction | null;
  onSelect(reduction: Reduction | null): void;
}

function ReductionChoice({
  onClose,
  matchday,
  picks,
  reduction,
  onSelect,
}: ReductionChoiceProps): ReactElement {
  const { t } = useTranslation('tools');
  const fullBetCount = countCombinations(picks);
  if (fullBetCount === 1) {
    return (
      <Banner tone="link" icon="information-circle-outline" title={t('reduce.needsMultiple')} />
    );
  }

  const prices = { fullBetCount, matchday };
  const official = findOfficialReduction(picks);
  const selected = reduction && countReducedBets(picks, reduction) !== null ? reduction : null;
  const selectReduction = (choice: Reduction | null): void => {
    onSelect(choice);
    onClose();
  };

  return (
    <>
      <Text size="sm" tone="muted">
        {t('reduce.intro')}
      </Text>
      <View role="radiogroup" aria-label={t('reduce.title')} className="gap-2">
        <ReductionOption
          {...prices}
          title={t('reduce.full')}
          note={t('reduce.fullNote')}
          betCount={fullBetCount}
          isChosen={selected === null}
          onPress={() => selectReduction(null)}
        />
        {official && (
          <ReductionOption
            {...prices}
            title={t('bets.official', { number: official.number })}
            note={t(
              official.guaranteedHits < MIN_PRIZE_HITS
                ? 'reduce.officialNoPrizeNote'
                : 'reduce.officialNote',
              { hits: official.guaranteedHits },
            )}
            betCount={official.columns.length}
            isChosen={selected?.kind === 'official'}
            onPress={() => selectReduction({ kind: 'official', number: official.number })}
          />
        )}
        {GUARANTEED_HITS.map((guaranteedHits) => (
          <ReductionOption
            key={guaranteedHits}
            {...prices}
            title={t('reduce.guarantee', { hits: guaranteedHits })}
            note={t('reduce.guaranteeNote')}
            betCount={
              countReducedBets(picks, { kind: 'guarantee', guaranteedHits }) ?? fullBetCount
            }
            isChosen={selected?.kind === 'guarantee' && selected.guaranteedHits === guaranteedHits}
            onPress={() => selectReduction({ kind: 'guarantee', guaranteedHits })}
          />
        ))}
      </View>
    </>
  );
}

export function ReduceSheet({
  isVisible,
  ...choice
}: ReductionChoiceProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <BottomSheet isVisible={isVisible} title={t('reduce.title')} onClose={choice.onClose}>
      <ReductionChoice {...choice} />
    </BottomSheet>
  );
}
