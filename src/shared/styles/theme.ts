import colors from './colors.json';

export { colors };

/** The meaning of a piece of text or an icon, which decides its colour. */
export type Tone =
  | 'default'
  | 'muted'
  | 'disabled'
  | 'inverse'
  | 'primary'
  | 'secondary'
  | 'link'
  | 'success'
  | 'error'
  | 'warning';

export const toneColors: Record<Tone, string> = {
  default: colors.foreground,
  muted: colors.muted,
  disabled: colors.disabled,
  inverse: colors.background,
  primary: colors.primary,
  secondary: colors.secondary,
  link: colors.link,
  success: colors.success,
  // colors.error fails the 4.5:1 contrast ratio as small text on a tint.
  error: colors.danger,
  warning: colors.warning,
};

export type TintTone = Exclude<Tone, 'default' | 'disabled' | 'inverse'>;

/** Backgrounds for text of the same tone. */
export const tintClasses: Record<TintTone, string> = {
  muted: 'bg-muted/10',
  primary: 'bg-primary/10',
  secondary: 'bg-secondary/10',
  link: 'bg-link/10',
  success: 'bg-success/15',
  error: 'bg-error/15',
  warning: 'bg-warning/10',
};
