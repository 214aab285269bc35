import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '../../styles/theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className = '',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-primary' : 'border-elevated';

  return (
    <View className="gap-2">
      <Text size="sm" weight="semibold" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-12 rounded-control border bg-elevated px-4 py-3 text-[16px] text-foreground outline-none ${error ? 'border-danger' : idleBorder} ${className}`}
        {...props}
      />
      {error ? (
        <Text role="alert" aria-live="polite" size="sm" tone="error">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text size="xs" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
