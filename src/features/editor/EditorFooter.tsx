import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countPickShape } from '@/domain/picks';
import { PLENO_POSITION } from '@/domain/types';
import { useCostText } from '@/features/coupons/couponText';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';
import { Footer } from '@/shared/components/layout/Footer';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { BetLimitNotice } from './BetLimitNotice';
import { ChanceRow } from './ChanceRow';
import { countDraftBets, countReducedDraftBets, type Draft, listEmptyPositions } from './draft';
import { useEditorValue } from './editorStore';
import { useSaveDraft } from './useSaveDraft';

const MAX_LISTED_ROWS = 4;

function DraftSummary({ draft, matchday }: { draft: Draft; matchday: Matchday }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const costText = useCostText(countDraftBets(draft), matchday);
  const isCompact = useIsCompact();
  const { doubleCount, tripleCount } = countPickShape(draft.picks);
  const isReduced = countReducedDraftBets(draft) !== null;
  const shapeText = [
    doubleCount > 0 && t('common:doubles', { count: doubleCount }),
    tripleCount > 0 && t('common:triples', { count: tripleCount }),
    isReduced && t('reduced'),
  ]
    .filter(Boolean)
    .join(', ');
  const filledText = t('filled', { count: PLENO_POSITION - listEmptyPositions(draft).length });

  return (
    <View aria-live="polite" className="flex-1">
      <Text size={isCompact ? 'base' : 'xl'} weight="heavy" maxFontSizeMultiplier={1.2}>
        {costText}
      </Text>
      <Text size="xs" tone="muted" maxFontSizeMultiplier={1.3}>
        {shapeText && !draft.importedColumns ? `${shapeText} · ${filledText}` : filledText}
      </Text>
      {draft.reduction && !isReduced && (
        <Text size="xs" tone="warning" maxFontSizeMultiplier={1.3}>
          {t('reductionUnused')}
        </Text>
      )}
    </View>
  );
}

interface EditorFooterProps {
  matchday: Matchday;
  isClosed: boolean;
  onIncomplete(position: number): void;
}

export function EditorFooter({
  matchday,
  isClosed,
  onIncomplete,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation('editor');
  const draft = useEditorValue((state) => state.draft);
  const showsEmptyRows = useEditorValue((state) => state.showsEmptyRows);
  const { saveDraft, isSaving, hasFailed } = useSaveDraft(matchday, onIncomplete);
  const emptyPositions = showsEmptyRows && !isClosed ? listEmptyPositions(draft) : [];

  return (
    <Footer>
      {!isClosed && <BetLimitNotice matchday={matchday} />}
      {hasFailed && <Banner tone="error" icon="alert-circle-outline" title={t('saveFailed')} />}
      {emptyPositions.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t(emptyPositions.length > MAX_LISTED_ROWS ? 'incompleteMany' : 'incomplete', {
            count: emptyPositions.length,
            rows: emptyPositions.join(', '),
          })}
        />
      )}
      {!isClosed && <ChanceRow matchday={matchday} />}
      <View className="flex-row items-center gap-3">
        <DraftSummary draft={draft} matchday={matchday} />
        <Button
          label={t('save')}
          onPress={saveDraft}
          isDisabled={isClosed}
          isLoading={isSaving}
          className="min-w-[30%]"
        />
      </View>
    </Footer>
  );
}
