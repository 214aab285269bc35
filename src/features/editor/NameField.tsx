import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/domain/types';
import { TextField } from '@/shared/components/ui/TextField';

import { useEditor, useEditorValue } from './editorStore';

interface NameFieldProps {
  isDisabled: boolean;
  onFocusChange(isFocused: boolean): void;
}

export function NameField({ isDisabled, onFocusChange }: NameFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { updateDraft } = useEditor();
  return (
    <TextField
      label={t('name')}
      placeholder={t('namePlaceholder')}
      value={useEditorValue(({ draft }) => draft.name)}
      onChangeText={(name) => updateDraft({ name })}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      maxLength={MAX_NAME_LENGTH}
      readOnly={isDisabled}
      returnKeyType="done"
    />
  );
}
