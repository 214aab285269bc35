import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { HeroCard } from '@/shared/components/ui/Card';
import { Overline } from '@/shared/components/ui/Overline';
import { Text } from '@/shared/components/ui/Text';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { ILLUSTRATIONS, type TutorialTopic } from './TutorialIllustrations';

interface TutorialCardProps {
  topic: TutorialTopic;
  number: number;
  total: number;
}

export function TutorialCard({ topic, number, total }: TutorialCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isCompact = useIsCompact();
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <HeroCard isHighlighted className="flex-1">
      <Animated.View entering={FadeIn} style={styles.content}>
        <ScrollView
          tabIndex={0}
          contentContainerClassName={`grow justify-center ${isCompact ? 'gap-3' : 'gap-6 px-1'}`}
        >
          <View aria-hidden className={isCompact ? 'gap-2' : 'gap-5'}>
            <Illustration />
          </View>
          <View aria-live="polite" className={isCompact ? 'gap-1' : 'gap-2'}>
            <Overline>{t('progress', { number, total })}</Overline>
            <Text role="heading" size={isCompact ? 'lg' : '2xl'} weight="heavy">
              {t(`cards.${topic}.title`)}
            </Text>
            <Text size={isCompact ? 'sm' : 'base'} tone="muted">
              {t(`cards.${topic}.body`)}
            </Text>
          </View>
        </ScrollView>
      </Animated.View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
