import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  hasBackground?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  hasBackground = true,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control active:opacity-60 ${hasBackground ? 'bg-surface' : ''}`}
    >
      <Icon name={icon} size={22} tone={isDisabled ? 'disabled' : 'default'} />
    </Pressable>
  );
}
