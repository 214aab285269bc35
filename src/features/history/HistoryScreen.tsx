import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { FilterPills } from '@/shared/components/ui/FilterPills';

import { HistoryList } from './HistoryList';
import { useHistory, useHistoryInvalidation } from './useHistory';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const [season, setSeason] = useState<string | null>(null);
  const seasons = useHistory(null).data?.pages[0]?.seasons ?? [];
  useHistoryInvalidation();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.history')} />
      {seasons.length > 0 && (
        <FilterPills
          allLabel={t('allSeasons')}
          values={seasons}
          getLabel={(value) => value}
          selectedValue={season}
          onSelect={setSeason}
        />
      )}
      <HistoryList key={season} season={season} />
    </Screen>
  );
}
