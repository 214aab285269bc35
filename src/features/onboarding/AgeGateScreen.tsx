import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Button } from '@/shared/components/ui/Button';
import { HeroCard } from '@/shared/components/ui/Card';
import { Logo } from '@/shared/components/ui/Logo';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { SignStrip } from '@/shared/components/ui/SignStrip';
import { Text } from '@/shared/components/ui/Text';
import { useIsCompact } from '@/shared/styles/useIsCompact';
import { useUpdateSettings } from '@/state/settings';

import { EXAMPLE_SIGNS, EXAMPLE_STATES } from './TutorialIllustrations';

export function AgeGateScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompact();

  return (
    <Screen>
      <ScreenContent>
        <View className="grow justify-center gap-6 py-3">
          <View className="items-center gap-3">
            <Logo size={isCompact ? 56 : 80} />
            <Text role="heading" size="3xl" weight="heavy">
              {t('common:appName')}
            </Text>
          </View>
          {!isCompact && (
            <>
              <Text tone="muted" className="-mt-3 max-w-72 self-center text-center">
                {t('tagline')}
              </Text>
              <SignStrip signs={EXAMPLE_SIGNS} states={EXAMPLE_STATES} />
            </>
          )}
        </View>
        <HeroCard isHighlighted className="gap-2 pt-6">
          <Text role="heading" size="xl" weight="bold" className="text-center">
            {t('ageQuestion')}
          </Text>
          <Text size="sm" tone="muted" className="mb-3 text-center">
            {t('ageExplanation')}
          </Text>
          <Button label={t('yes')} onPress={() => updateSettings({ ageAnswer: 'yes' })} />
          <Button
            label={t('no')}
            variant="secondary"
            onPress={() => updateSettings({ ageAnswer: 'no' })}
          />
        </HeroCard>
        <View>
          <ResponsiblePlay />
          <Text size="xs" tone="muted" className="text-center">
            {t('common:officialCompanion')}
          </Text>
        </View>
      </ScreenContent>
    </Screen>
  );
}
