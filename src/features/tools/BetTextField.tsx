import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportError } from '@/domain/betImport';
import { splitLines } from '@/domain/betLines';
import { MAX_BET_COUNT } from '@/domain/types';
import { useToast } from '@/shared/components/feedback/Toast';
import { Pill } from '@/shared/components/ui/Pill';
import { TextField } from '@/shared/components/ui/TextField';
import { useServices } from '@/shared/services/context';

const EXAMPLE_LINE = '21X1122111X21211';
/** The field shows no line numbers, so an error quotes this much of its line. */
const EXCERPT_LENGTH = 24;

interface BetTextFieldProps {
  text: string;
  onChangeText(text: string): void;
  error: ImportError | null;
  hasBets: boolean;
}

export function BetTextField({
  text,
  onChangeText,
  error,
  hasBets,
}: BetTextFieldProps): ReactElement {
  const { t } = useTranslation('tools');
  const { clipboard } = useServices();
  const showToast = useToast();

  const pasteText = async (): Promise<void> => {
    const pastedText = await clipboard.getText().catch(() => '');
    if (pastedText === '') showToast({ message: t('import.emptyClipboard'), tone: 'error' });
    else onChangeText(text === '' ? pastedText : `${text}\n${pastedText}`);
  };

  const describeError = (): string | null => {
    if (!error) return hasBets || text.trim() === '' ? null : t('import.errors.empty');
    const { code, lineNumber } = error;
    const excerpt = splitLines(text)[lineNumber - 1]?.trim().slice(0, EXCERPT_LENGTH);
    return t(`import.errors.${code}`, { lineNumber, excerpt, limit: MAX_BET_COUNT });
  };

  return (
    <View className="gap-1">
      <TextField
        label={t('import.field')}
        hint={t('import.hint')}
        error={describeError()}
        placeholder={EXAMPLE_LINE}
        value={text}
        onChangeText={onChangeText}
        multiline
        textAlignVertical="top"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        className="h-36"
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Pill icon="clipboard-outline" label={t('import.paste')} onPress={pasteText} />
        {text !== '' && (
          <Pill icon="close" label={t('import.clear')} onPress={() => onChangeText('')} />
        )}
      </View>
    </View>
  );
}
