import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PrizeChanceSheet } from '@/features/tools/PrizeChanceSheet';
import { usePrizeChanceText } from '@/features/tools/usePrizeChanceText';
import type { Matchday } from '@/shared/api/types';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

import { getDraftColumns } from './draft';
import { useEditorValue } from './editorStore';

/** The chance of a prize, once all 14 rows have a pick. */
export function ChanceRow({ matchday }: { matchday: Matchday }): ReactElement | null {
  const { t } = useTranslation('editor');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Deferred, because a reduced coupon's chance is computed from all its columns.
  const { picks, pleno, reduction, importedColumns } = useDeferredValue(
    useEditorValue((state) => state.draft),
  );
  const columns = useMemo(
    () => getDraftColumns({ picks, reduction, importedColumns }),
    [picks, reduction, importedColumns],
  );
  const bets = { matchday, picks, pleno, columns };
  const chanceText = usePrizeChanceText(bets);
  if (chanceText === null) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('chance')}, ${chanceText}`}
        onPress={() => setIsSheetVisible(true)}
        className="-my-2 min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <Text size="sm" tone="muted" className="shrink" maxFontSizeMultiplier={1.3}>
          {t('chance')}
        </Text>
        <Text size="sm" weight="bold" tone="primary" maxFontSizeMultiplier={1.3}>
          {chanceText}
        </Text>
        <Icon name="information-circle-outline" size={16} tone="muted" />
      </Pressable>
      <PrizeChanceSheet
        {...bets}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
