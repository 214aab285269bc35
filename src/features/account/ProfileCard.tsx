import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/shared/components/feedback/Skeleton';
import { Button } from '@/shared/components/ui/Button';
import { HeroCard } from '@/shared/components/ui/Card';
import type { IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useSession } from '@/state/session';
import { useIsAdult } from '@/state/settings';

import { IconCircle } from './IconCircle';
import { SessionExpiredBanner } from './SessionExpiredBanner';

interface IdentityCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

function IdentityCard({ icon, title, message, children }: IdentityCardProps): ReactElement {
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} />
        <View className="flex-1 gap-0.5">
          <Text size="lg" weight="bold">
            {title}
          </Text>
          <Text size="sm" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </HeroCard>
  );
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { status, account } = useSession();
  const isAdult = useIsAdult();

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock className="h-24 rounded-hero" />
      </Skeleton>
    );
  }
  if (account) {
    return <IdentityCard icon="person" title={t('profile.signedIn')} message={account.email} />;
  }
  // An account only holds coupons, which a user under 18 cannot fill in.
  if (!isAdult) {
    return (
      <IdentityCard icon="person-outline" title={t('profile.guest')} message={t('profile.minor')} />
    );
  }
  return (
    <IdentityCard
      icon="person-outline"
      title={t('profile.guest')}
      message={t('profile.invitation')}
    >
      <SessionExpiredBanner hasAction={false} />
      <Button
        label={t('signIn.title')}
        icon="log-in-outline"
        onPress={() => navigation.navigate('SignIn')}
      />
    </IdentityCard>
  );
}
