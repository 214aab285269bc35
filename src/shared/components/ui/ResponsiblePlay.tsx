import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useOpenPage } from '../../services/useOpenPage';
import { CELL_FONT_SCALE, Text } from './Text';

const HELP_HOST = 'jugarbien.es';

/** "+18", "Play responsibly" and the link to the public help site. */
export function ResponsiblePlay(): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <View className="rounded-full border border-muted px-1.5 py-0.5">
        <Text size="xs" weight="bold" tone="muted" maxFontSizeMultiplier={CELL_FONT_SCALE}>
          +18
        </Text>
      </View>
      <Text size="xs" tone="muted">
        {t('playResponsibly')}
      </Text>
      <Pressable
        role="link"
        onPress={() => void openPage(`https://www.${HELP_HOST}/`)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <Text size="xs" weight="semibold" tone="link">
          {HELP_HOST}
        </Text>
      </Pressable>
    </View>
  );
}
