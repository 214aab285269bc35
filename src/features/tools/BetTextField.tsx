import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToast } from '@/shared/components/feedback/Toast';
import { Pill } from '@/shared/components/ui/Pill';
import { TextField } from '@/shared/components/ui/TextField';
import { useServices } from '@/shared/services/context';

const EXAMPLE_LINE = '21X1122111X21211';

interface BetTextFieldProps {
  text: string;
  onChangeText(text: string): void;
  error: string | null;
}

export function BetTextField({ text, onChangeText, error }: BetTextFieldProps): ReactElement {
  const { t } = useTranslation('tools');
  const { clipboard } = useServices();
  const showToast = useToast();

  const pasteText = async (): Promise<void> => {
    const pastedText = await clipboard.getText().catch(() => '');
    if (pastedText === '') showToast({ message: t('import.emptyClipboard'), tone: 'error' });
    else onChangeText(text === '' ? pastedText : `${text}\n${pastedText}`);
  };

  return (
    <View className="gap-1">
      <TextField
        label={t('import.field')}
        hint={t('import.hint')}
        error={error}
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
