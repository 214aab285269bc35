import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

interface ToggleFaceProps {
  /** A sign, or a number of goals. */
  value: string;
  isSelected: boolean;
  percentage?: number | null;
}

export function ToggleFace({
  value,
  isSelected,
  percentage = null,
}: ToggleFaceProps): ReactElement {
  return (
    <View
      className={`min-h-11 items-center justify-center rounded-control ${isSelected ? 'bg-primary' : 'bg-elevated'}`}
    >
      <Text
        weight="heavy"
        tone={isSelected ? 'inverse' : 'default'}
        maxFontSizeMultiplier={CELL_FONT_SCALE}
        style={{ lineHeight: 20 }}
      >
        {value}
      </Text>
      {percentage !== null && (
        <Text
          size="xs"
          tone={isSelected ? 'inverse' : 'muted'}
          isTabular
          maxFontSizeMultiplier={CELL_FONT_SCALE}
        >
          {`${percentage}%`}
        </Text>
      )}
    </View>
  );
}

interface PickToggleProps extends ToggleFaceProps {
  label: string;
  isDisabled: boolean;
  onPress(): void;
  className: string;
}

export function PickToggle({
  label,
  isDisabled,
  onPress,
  className,
  ...face
}: PickToggleProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={face.isSelected}
      accessibilityHint={typeof face.percentage === 'number' ? `${face.percentage}%` : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className={`active:opacity-70 ${isDisabled ? 'opacity-60' : ''} ${className}`}
    >
      <ToggleFace {...face} />
    </Pressable>
  );
}
