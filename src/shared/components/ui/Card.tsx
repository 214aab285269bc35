import { LinearGradient } from 'expo-linear-gradient';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '../../styles/theme';

/** Has no padding of its own, so that rows can reach its edges. */
export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-elevated bg-surface ${className}`}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-elevated" />;
}

/** A card that draws a line between its children. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface HeroCardProps extends ViewProps {
  /** Draws the primary border of something on sale or in play. */
  isHighlighted?: boolean;
}

/** The large card at the top of a screen. */
export function HeroCard({
  isHighlighted = false,
  className = '',
  children,
  ...props
}: HeroCardProps): ReactElement {
  const border = isHighlighted ? 'border-primary/30' : 'border-elevated';
  return (
    <View
      className={`overflow-hidden rounded-hero border bg-surface p-4 ${border} ${className}`}
      {...props}
    >
      <LinearGradient
        colors={[colors.glow, colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.7 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
