import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { tintClasses } from '@/shared/styles/theme';

import type { PastMatch } from './likelihood';
import { MissingDataNote } from './MissingDataNote';
import { PastMatchRow } from './PastMatchRow';

const OUTCOME_STYLES = {
  W: { className: tintClasses.success, tone: 'success' },
  D: { className: 'bg-elevated', tone: 'default' },
  L: { className: tintClasses.error, tone: 'error' },
} as const;

function isOutcome(letter: string): letter is keyof typeof OUTCOME_STYLES {
  return letter in OUTCOME_STYLES;
}

interface FormRowProps {
  team: string;
  /** Oldest first, such as `WWDLW`. */
  form: string;
  results: PastMatch[];
}

/** A team's latest outcomes. Pressing the row lists the matches behind them. */
export function FormRow({ team, form, results }: FormRowProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatShortDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const outcomes = [...form].filter(isOutcome);
  if (outcomes.length === 0) return <MissingDataNote message={t('form.missing', { team })} />;

  const outcomeNames = outcomes.map((outcome) => t(`form.outcomes.${outcome}`)).join(', ');
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('form.label', { team, outcomes: outcomeNames })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 py-2 pl-4 pr-3 active:opacity-60"
      >
        <Text
          size="sm"
          weight="bold"
          numberOfLines={2}
          className="flex-1"
          maxFontSizeMultiplier={1.3}
        >
          {team}
        </Text>
        <View className="flex-row gap-1">
          {outcomes.map((outcome, index) => (
            <View
              key={index}
              className={`h-6 w-6 items-center justify-center rounded-lg ${OUTCOME_STYLES[outcome].className}`}
            >
              <Text
                size="xs"
                weight="bold"
                tone={OUTCOME_STYLES[outcome].tone}
                maxFontSizeMultiplier={CELL_FONT_SCALE}
              >
                {t(`form.letters.${outcome}`)}
              </Text>
            </View>
          ))}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Pressable>
      {isExpanded && (
        <View className="bg-background/40 py-1">
          {results.map((result, index) => (
            <PastMatchRow key={index} pastMatch={result} formatDate={formatShortDate} />
          ))}
        </View>
      )}
    </View>
  );
}
