import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const HEADER_CLASSES = 'min-h-16 flex-row items-center gap-2 px-4 py-2';

/** Lets "Matchday 23 · 12 bets" wrap only between its parts. */
const keepPartsWhole = (text: string): string => text.replace(/([^·]) /g, '$1\u00a0');

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The header of a pushed screen. Its children are the actions at the right. */
export function StackHeader({ title, subtitle, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={HEADER_CLASSES}>
      <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      <View className="flex-1 pl-1">
        <Text
          role="heading"
          size="lg"
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text size="xs" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {keepPartsWhole(subtitle)}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  leading?: ReactNode;
}

/** The header of a tab. Its children are the actions at the right. */
export function TabHeader({ title, leading, children }: TabHeaderProps): ReactElement {
  return (
    <View className={HEADER_CLASSES}>
      {leading}
      <Text role="heading" size="2xl" weight="heavy" className="flex-1" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {children}
    </View>
  );
}
