import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useStartCoupon } from '@/features/editor/useStartCoupon';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useIsAdult } from '@/state/settings';

import type { TabParams } from './routes';

const TABS = {
  Home: { label: 'tabs.matchday', icon: 'football' },
  Coupons: { label: 'tabs.coupons', icon: 'ticket' },
  History: { label: 'tabs.history', icon: 'trophy' },
  Account: { label: 'tabs.account', icon: 'person' },
} as const;

function NewCouponButton(): ReactElement {
  const { t } = useTranslation();
  const { startNewCoupon } = useStartCoupon();
  return (
    <Pressable
      role="button"
      aria-label={t('newCoupon')}
      onPress={() => startNewCoupon()}
      className="absolute -top-3 h-14 w-14 items-center justify-center self-center rounded-full bg-primary active:opacity-80"
    >
      <Icon name="add" size={30} tone="inverse" />
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isAdult = useIsAdult();

  const tabs = state.routes.map((route, index) => {
    const { label, icon } = TABS[route.name as keyof TabParams];
    const isSelected = index === state.index;
    const tone = isSelected ? 'primary' : 'muted';
    const selectTab = (): void => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    };
    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={t(label)}
        aria-selected={isSelected}
        onPress={selectTab}
        className={`h-14 grow basis-12 items-center justify-center gap-0.5 active:opacity-60 ${isAdult && route.name === 'Coupons' ? 'mr-14' : ''}`}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
        {/* System tab bars do not scale their labels either. */}
        <Text
          size="xs"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: 10.5 }}
        >
          {t(label)}
        </Text>
      </Pressable>
    );
  });

  return (
    <View className="border-t border-elevated bg-bar" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {tabs}
      </View>
      {isAdult && <NewCouponButton />}
    </View>
  );
}
