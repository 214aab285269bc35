import {
  type NavigationAction,
  type StaticScreenProps,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePleno } from '@/domain/results';
import type { Pleno } from '@/domain/types';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { useToast } from '@/shared/components/feedback/Toast';
import { ConfirmSheet } from '@/shared/components/layout/ChoiceSheets';
import { Footer } from '@/shared/components/layout/Footer';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Section } from '@/shared/components/layout/Section';
import { Button } from '@/shared/components/ui/Button';

import { BetTextField } from './BetTextField';
import { ImportPreviewCard } from './ImportPreviewCard';
import { useImportPreview } from './useImportPreview';
import { useSaveImport } from './useSaveImport';

export function ImportBetsScreen({
  route,
}: StaticScreenProps<{ matchdayId: string }>): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [chosenPleno, setChosenPleno] = useState<Partial<Pleno>>({});
  const [savedImport, setSavedImport] = useState<{ text: string; matchdayId: string | null }>();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const { entries, error } = useImportPreview(text, route.params.matchdayId);
  const { savedCoupons, isSaving, saveItems } = useSaveImport();

  usePreventRemove(text.trim() !== '' && text !== savedImport?.text, ({ data }) =>
    setLeaveAction(data.action),
  );
  // In an effect, so that the guard above has been lifted by then.
  useEffect(() => {
    if (!savedImport) return;
    navigation.navigate(
      'Tabs',
      { screen: 'Coupons', params: { matchdayId: savedImport.matchdayId } },
      { pop: true },
    );
  }, [navigation, savedImport]);

  const unsavedEntries = entries.filter(
    ({ coupon, refusal }) => !refusal && !savedCoupons.includes(coupon),
  );
  const items = unsavedEntries.flatMap(({ coupon, matchdayId }) => {
    const pleno = coupon.pleno ?? parsePleno(chosenPleno.home, chosenPleno.away);
    return pleno ? [{ coupon, matchdayId, pleno }] : [];
  });
  const saveImport = (): Promise<void> =>
    saveItems(items).then(
      () => {
        showToast({ message: t('import.saved', { count: items.length }) });
        setSavedImport({ text, matchdayId: items[0]?.matchdayId ?? null });
      },
      () => showToast({ message: t('import.saveFailure'), tone: 'error' }),
    );

  return (
    <Screen>
      <StackHeader
        title={t('import.title')}
        subtitle={t('common:matchday', { number: parseMatchdayId(route.params.matchdayId).number })}
      />
      <ScreenContent>
        <BetTextField
          text={text}
          onChangeText={setText}
          error={error}
          hasBets={entries.length > 0}
        />
        {entries.length > 0 && (
          <Section title={t('import.preview')}>
            {entries.map((entry, index) => (
              <ImportPreviewCard
                key={index}
                entry={entry}
                isSaved={savedCoupons.includes(entry.coupon)}
                chosenPleno={chosenPleno}
                onChangePleno={setChosenPleno}
              />
            ))}
          </Section>
        )}
      </ScreenContent>
      <Footer>
        <Button
          label={t('import.saveCount', { count: Math.max(1, unsavedEntries.length) })}
          isDisabled={items.length === 0 || items.length < unsavedEntries.length}
          isLoading={isSaving}
          onPress={saveImport}
        />
      </Footer>
      <ConfirmSheet
        isVisible={leaveAction !== null}
        title={t('import.leave.title')}
        message={t('import.leave.message')}
        cancelLabel={t('import.leave.stay')}
        onClose={() => setLeaveAction(null)}
        choices={[
          {
            label: t('import.leave.discard'),
            variant: 'destructive',
            onPress: () => leaveAction && navigation.dispatch(leaveAction),
          },
        ]}
      />
    </Screen>
  );
}
