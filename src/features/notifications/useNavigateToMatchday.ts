import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { getMatchdayKey, useMatchdayCache } from '@/features/matchday/matchdayCache';
import { getMatchdayStatus } from '@/features/matchday/matchdayStatus';
import { useClock } from '@/shared/time/context';

/** Opens a matchday on sale on Home, and any other in its detail, which can show a failed load. */
export function useNavigateToMatchday(): (matchdayId: string) => Promise<void> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { loadMatchday } = useMatchdayCache();
  const { getNow } = useClock();

  return async (matchdayId) => {
    const matchday = await queryClient
      .ensureQueryData({
        queryKey: getMatchdayKey(matchdayId),
        queryFn: () => loadMatchday(matchdayId),
        retry: false,
      })
      .catch(() => null);
    if (matchday && getMatchdayStatus(matchday, getNow()) === 'open') {
      navigation.navigate('Tabs', { screen: 'Home', params: { matchdayId } }, { pop: true });
    } else {
      navigation.navigate('MatchdayDetail', { matchdayId });
    }
  };
}
