import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type Tone, toneColors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'inverse' },
  secondary: { className: 'bg-elevated', tone: 'default' },
  destructive: { className: 'bg-destructive', tone: 'default' },
  ghost: { className: '', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shown after the label, such as a count. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailing,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactElement {
  const tone = isDisabled ? 'disabled' : VARIANTS[variant].tone;
  const background =
    isDisabled && variant !== 'ghost' ? 'bg-elevated/60' : VARIANTS[variant].className;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-3 py-2 active:opacity-70 ${background} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={toneColors[tone]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} tone={tone} />}
      <Text weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
