import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { tintClasses, type TintTone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

interface RowContentProps {
  icon: IconName;
  title: string;
  description?: string;
  /** Shown at the right, or below the title where both do not fit. */
  value?: string;
  /** The icon tile's colour; `error` also colours the title. */
  tone?: TintTone;
  isDisabled?: boolean;
}

function RowContent({
  icon,
  title,
  description,
  value,
  tone = 'primary',
  isDisabled = false,
}: RowContentProps): ReactElement {
  const titleTone = tone === 'error' ? 'error' : 'default';
  return (
    <>
      <View
        className={`h-9 w-9 items-center justify-center rounded-control ${tintClasses[isDisabled ? 'muted' : tone]}`}
      >
        <Icon name={icon} size={18} tone={isDisabled ? 'disabled' : tone} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium" tone={isDisabled ? 'disabled' : titleTone} className="shrink">
            {title}
          </Text>
          {value ? (
            <Text size="sm" tone="muted" className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text size="xs" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export interface ListRowProps extends RowContentProps {
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} tone="muted" />;
  const children = (
    <>
      <RowContent {...content} />

      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={content.value ? `${content.title}, ${content.value}` : content.title}
      accessibilityHint={content.description}
      disabled={content.isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-elevated`}
    >
      {children}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.description}
      disabled={content.isDisabled}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:bg-elevated`}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Pressable>
  );
}
