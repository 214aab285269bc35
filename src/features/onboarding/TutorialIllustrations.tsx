import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLENO_GOALS, SIGNS } from '@/domain/types';
import { ScoreCounts } from '@/features/coupons/ScoreCounts';
import { ToggleFace } from '@/features/editor/PickToggle';
import { RowCard } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { type SignCellState, SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';

export const EXAMPLE_SIGNS = [...'1X2112X1121X21'];
export const EXAMPLE_STATES: SignCellState[] = ['hit', 'hit', 'miss', 'hit', 'hit', 'live', 'live'];

interface ExampleRowProps {
  teams: string[];
  options?: readonly string[];
  selection: string;
}

function ExampleRow({ teams, options = SIGNS, selection }: ExampleRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1 px-2.5 py-2">
      <View className="flex-1">
        {teams.map((team) => (
          <Text key={team} size="sm" weight="medium" numberOfLines={1} allowFontScaling={false}>
            {team}
          </Text>
        ))}
      </View>
      {options.map((option) => (
        <View key={option} className="w-10">
          <ToggleFace value={option} isSelected={selection.includes(option)} />
        </View>
      ))}
    </View>
  );
}

function SignsIllustration(): ReactElement {
  return (
    <RowCard>
      <ExampleRow teams={['Betis', 'Sevilla']} selection="1" />
      <ExampleRow teams={['Getafe', 'Osasuna']} selection="X" />
      <ExampleRow teams={['Girona', 'Valencia']} selection="2" />
    </RowCard>
  );
}

function MultiplesIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowCard>
        <ExampleRow teams={['Getafe', 'Osasuna']} selection="X2" />
        <ExampleRow teams={['Celta', 'Mallorca']} selection="1X2" />
      </RowCard>
      <Text size="2xl" weight="heavy" className="text-center">
        {'2 × 3 = '}
        <Text size="2xl" weight="heavy" tone="primary">
          {t('bets', { count: 6 })}
        </Text>
      </Text>
    </>
  );
}

function PlenoIllustration(): ReactElement {
  return (
    <>
      <RowCard>
        <ExampleRow teams={['Celta']} options={PLENO_GOALS} selection="M" />
        <ExampleRow teams={['Elche']} options={PLENO_GOALS} selection="1" />
      </RowCard>
      <Text size="2xl" weight="heavy" className="text-center">
        {'4 – 1 = '}
        <Text size="2xl" weight="heavy" tone="primary">
          M – 1
        </Text>
      </Text>
    </>
  );
}

function LiveIllustration(): ReactElement {
  return (
    <>
      <ScoreCounts hits={4} misses={1} pending={9} />
      <SignStrip signs={EXAMPLE_SIGNS} states={EXAMPLE_STATES} />
    </>
  );
}

function BuyingIllustration(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <RowCard>
      <ListRow icon="ticket-outline" title={t('buyingSteps.save')} />
      <ListRow icon="open-outline" tone="secondary" title={t('buyingSteps.validate')} />
      <ListRow icon="checkmark-done" tone="success" title={t('buyingSteps.mark')} />
    </RowCard>
  );
}

export const ILLUSTRATIONS = {
  signs: SignsIllustration,
  multiples: MultiplesIllustration,
  pleno: PlenoIllustration,
  live: LiveIllustration,
  buying: BuyingIllustration,
};

export type TutorialTopic = keyof typeof ILLUSTRATIONS;
