import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { PrizeChanceButton } from '@/features/tools/PrizeChanceButton';
import type { Matchday } from '@/shared/api/types';

import { getDraftColumns } from './draft';
import { useEditorValue } from './editorStore';

export function ChanceRow({ matchday }: { matchday: Matchday }): ReactElement {
  // Deferred, so that a toggle is drawn before a reduction's columns are built.
  const { picks, pleno, reduction, importedColumns } = useDeferredValue(
    useEditorValue((state) => state.draft),
  );
  const columns = useMemo(
    () => getDraftColumns({ picks, reduction, importedColumns }),
    [picks, reduction, importedColumns],
  );
  return (
    <PrizeChanceButton
      matchday={matchday}
      picks={picks}
      pleno={pleno}
      columns={columns}
      className="-my-2 flex-row items-center gap-2"
    />
  );
}
