import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, View } from 'react-native';

import { PLENO_POSITION } from '@/domain/types';
import { findInsight } from '@/features/insights/likelihood';
import { SourceCaption } from '@/features/insights/SourceCaption';
import { useInsights } from '@/features/insights/useInsights';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { RowCard } from '@/shared/components/ui/Card';

import { ClosedNotice } from './ClosedNotice';
import { EditorFooter } from './EditorFooter';
import { useEditorValue } from './editorStore';
import { EditorTools } from './EditorTools';
import { ModeSwitch } from './ModeSwitch';
import { NameField } from './NameField';
import { PlenoRow } from './PlenoRow';
import { SignRow } from './SignRow';

interface EditorFormProps {
  matchday: Matchday;
  isClosed: boolean;
}

export function EditorForm({ matchday, isClosed }: EditorFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const insights = useInsights(matchday.id).data;
  const isImported = useEditorValue(({ draft }) => draft.importedColumns !== null);
  const scrollView = useRef<ScrollView>(null);
  const rowOffsets = useRef(new Map<number, number>());
  const isNameFocused = useRef(false);

  // The name is the last field, and iOS does not scroll it above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (isNameFocused.current) scrollView.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, []);

  // Offsets exclude the controls above the card, which leaves their height as a margin above the row.
  const scrollToRow = (position: number): void =>
    scrollView.current?.scrollTo({ y: rowOffsets.current.get(position) });

  return (
    <>
      <ScreenContent ref={scrollView}>
        {isClosed && <ClosedNotice />}
        {!isClosed && isImported && (
          <Banner
            tone="link"
            icon="document-text-outline"
            title={t('imported.title')}
            message={t('imported.message')}
          />
        )}
        {!isClosed && !isImported && (
          <View className="-mb-1 gap-2">
            <ModeSwitch />
            <EditorTools matchday={matchday} />
          </View>
        )}
        <RowCard>
          {matchday.matches.map((match) => {
            const insight = findInsight(insights, match.position);
            return (
              <View
                key={match.id}
                onLayout={(event) =>
                  rowOffsets.current.set(match.position, event.nativeEvent.layout.y)
                }
              >
                {match.position === PLENO_POSITION ? (
                  <PlenoRow match={match} insight={insight} isDisabled={isClosed} />
                ) : (
                  <SignRow match={match} insight={insight} isDisabled={isClosed || isImported} />
                )}
              </View>
            );
          })}
        </RowCard>
        <SourceCaption insights={insights} className="text-center" />
        <NameField
          isDisabled={isClosed}
          onFocusChange={(isFocused) => {
            isNameFocused.current = isFocused;
          }}
        />
      </ScreenContent>
      <EditorFooter matchday={matchday} isClosed={isClosed} onIncomplete={scrollToRow} />
    </>
  );
}
