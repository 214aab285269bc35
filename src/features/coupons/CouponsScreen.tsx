import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '@/features/account/SessionExpiredBanner';
import { useCurrentIdsQuery } from '@/features/matchday/hooks';
import { sortMatchdayIdsNewestFirst } from '@/features/matchday/matchdayId';
import { StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { TabHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { FilterPills } from '@/shared/components/ui/FilterPills';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useCouponIndex } from '@/state/coupons';

import { CouponList } from './CouponList';
import { SelectionBar } from './SelectionBar';
import { useCouponSelection } from './useCouponSelection';
import { useMatchdayName } from './useMatchdayName';

interface CouponsScreenProps {
  route: { params?: { matchdayId: string | null } };
}

export function CouponsScreen({ route }: CouponsScreenProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const navigation = useNavigation();
  const getMatchdayName = useMatchdayName();
  const query = useCurrentIdsQuery();
  const { selectedCoupons, startSelection, endSelection, toggleCoupon } = useCouponSelection();
  const matchdayIds = sortMatchdayIdsNewestFirst(Object.keys(useCouponIndex().countsByMatchday));
  const hasCoupons = matchdayIds.length > 0;
  const filterId = hasCoupons ? (route.params?.matchdayId ?? null) : null;

  return (
    <Screen>
      {selectedCoupons ? (
        <SelectionBar coupons={selectedCoupons} onClose={endSelection} />
      ) : (
        <TabHeader title={t('common:tabs.coupons')}>
          {hasCoupons && (
            <>
              <IconButton
                icon="checkmark-done"
                label={t('selection.start')}
                onPress={startSelection}
              />
              <IconButton
                icon="stats-chart-outline"
                label={t('seasonTotals')}
                onPress={() => navigation.navigate('SeasonTotals')}
              />
            </>
          )}
        </TabHeader>
      )}
      <SessionExpiredBanner className="mx-4 mb-2" />
      {query.data && <StaleDataBanner query={query} className="mx-4 mb-2" />}
      {hasCoupons && (
        <FilterPills
          allLabel={t('all')}
          values={
            filterId === null || matchdayIds.includes(filterId)
              ? matchdayIds
              : [filterId, ...matchdayIds]
          }
          getLabel={getMatchdayName}
          selectedValue={filterId}
          onSelect={(matchdayId) =>
            navigation.navigate('Tabs', { screen: 'Coupons', params: { matchdayId } })
          }
        />
      )}
      <CouponList
        key={filterId}
        matchdayIds={matchdayIds}
        filterId={filterId}
        selectedIds={selectedCoupons && selectedCoupons.map(({ id }) => id)}
        onSelect={toggleCoupon}
      />
    </Screen>
  );
}
