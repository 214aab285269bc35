import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { useIsAdult, useUpdateSettings } from '@/state/settings';

import { TutorialCard } from './TutorialCard';
import type { TutorialTopic } from './TutorialIllustrations';

const ALL_TOPICS: TutorialTopic[] = ['signs', 'multiples', 'pleno', 'live', 'buying'];

/** With the age answer "No", filling and buying are not explained. */
const RESULT_TOPICS: TutorialTopic[] = ['signs', 'pleno', 'live'];

export function TutorialScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const insets = useSafeAreaInsets();
  const topics = useIsAdult() ? ALL_TOPICS : RESULT_TOPICS;
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === topics.length - 1;

  const finishTutorial = (): void => {
    if (navigation.canGoBack()) navigation.goBack();
    else updateSettings({ tutorialSeen: true });
  };
  const showNextCard = (): void => (isLastCard ? finishTutorial() : setCardIndex(cardIndex + 1));

  return (
    <Screen>
      <View className="flex-1 gap-3 px-4" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
        <Button variant="ghost" label={t('skip')} className="self-end" onPress={finishTutorial} />
        <View className="flex-1 pb-3">
          <View className="absolute inset-x-4 bottom-0 top-4 rounded-hero border border-elevated bg-surface" />
          <View className="flex-1">
            {/* The key restarts the deck, so that the button and a swipe share one index. */}
            <Swiper
              key={cardIndex}
              cards={topics}
              cardIndex={cardIndex}
              renderCard={(topic, index) => (
                <TutorialCard topic={topic} number={index + 1} total={topics.length} />
              )}
              onSwipedLeft={showNextCard}
              onSwipedRight={() => setCardIndex(cardIndex - 1)}
              disableRightSwipe={cardIndex === 0}
              verticalSwipe={false}
              showSecondCard={false}
              swipeAnimationDuration={200}
              backgroundColor="transparent"
              containerStyle={styles.fill}
              cardStyle={styles.fill}
            />
          </View>
        </View>
        <View aria-hidden className="flex-row justify-center gap-1.5 py-2">
          {topics.map((topic, index) => (
            <View
              key={topic}
              className={`h-2 rounded-full ${index === cardIndex ? 'w-6 bg-primary' : 'w-2 bg-disabled'}`}
            />
          ))}
        </View>
        <Button
          label={isLastCard ? t('start') : t('next')}
          trailing={<Icon name="arrow-forward" tone="inverse" />}
          onPress={showNextCard}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { top: 0, left: 0, width: '100%', height: '100%' } });
