import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/layout/ChoiceSheets';
import type { IconName } from '@/shared/components/ui/Icon';
import { ListRow } from '@/shared/components/ui/ListRow';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows its value and opens a sheet of the alternatives. */
export function OptionRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const { t } = useTranslation('account');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        actions={options.map((option) => ({
          title: option.label,
          description: option.description,
          onPress: () => onChange(option.value),
          ...(option === selectedOption
            ? { icon: 'radio-button-on', value: t('selected') }
            : { icon: 'radio-button-off', tone: 'muted' }),
        }))}
      />
    </>
  );
}
