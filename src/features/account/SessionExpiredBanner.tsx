import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/shared/components/feedback/Banner';
import { useSession } from '@/state/session';

interface SessionExpiredBannerProps {
  className?: string;
  /** False where the screen has its own Sign in button. */
  hasAction?: boolean;
}

/** Says why the account's coupons are hidden after the server has ended the session. */
export function SessionExpiredBanner({
  className,
  hasAction = true,
}: SessionExpiredBannerProps): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  if (useSession().expiredEmail === null) return null;

  const action = { label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') };
  return (
    <View className={className}>
      <Banner
        tone="warning"
        icon="time-outline"
        title={t('profile.expiredTitle')}
        message={t('profile.expiredMessage')}
        action={hasAction ? action : undefined}
      />
    </View>
  );
}
