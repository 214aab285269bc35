import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BET_COUNT } from '@/domain/types';
import { ReduceSheet } from '@/features/tools/ReduceSheet';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';

import { countDraftBets } from './draft';
import { useEditor, useEditorValue } from './editorStore';

/** Explains a refused toggle, and offers to apply it together with a reduction. */
export function BetLimitNotice({ matchday }: { matchday: Matchday }): ReactElement | null {
  const { t } = useTranslation('editor');
  const { updateDraft } = useEditor();
  const refusedDraft = useEditorValue((state) => state.refusedDraft);
  const [isReducing, setIsReducing] = useState(false);
  if (!refusedDraft) return null;

  const { picks } = refusedDraft;
  return (
    <>
      <Banner
        tone="warning"
        icon="hand-left-outline"
        title={t('limit.title', { limit: MAX_BET_COUNT })}
        message={t('limit.message', { count: countDraftBets(refusedDraft) })}
        action={{ label: t('reduce'), onPress: () => setIsReducing(true) }}
      />
      <ReduceSheet
        isVisible={isReducing}
        matchday={matchday}
        picks={picks}
        reduction={refusedDraft.reduction}
        onSelect={(reduction) => updateDraft({ picks, reduction })}
        onClose={() => setIsReducing(false)}
      />
    </>
  );
}
