import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../styles/theme';
import { getTeamInitials } from './teamInitials';
import { Text } from './Text';

const BADGE_COLORS = [
  colors.success,
  colors.danger,
  colors.link,
  colors.orange,
  colors.violet,
  colors.secondary,
  colors.warning,
  colors.foreground,
];

/** 12% opacity, as the alpha byte of a hexadecimal colour. */
const TINT_ALPHA = '1F';

function getBadgeColor(team: string): string {
  let hash = 0;
  for (const character of team) hash = (hash * 31 + character.charCodeAt(0)) % 9973;
  return BADGE_COLORS[hash % BADGE_COLORS.length] ?? colors.foreground;
}

export function TeamBadge({ team, size = 24 }: { team: string; size?: number }): ReactElement {
  const color = getBadgeColor(team);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border"
      style={{ width: size, height: size, borderColor: color, backgroundColor: color + TINT_ALPHA }}
    >
      <Text
        weight="heavy"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.32, lineHeight: size * 0.5 }}
      >
        {getTeamInitials(team)}
      </Text>
    </View>
  );
}
