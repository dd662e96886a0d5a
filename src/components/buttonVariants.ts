import type { ColorName } from '../theme/presets';

/** The container classes and the content colour of each look that buttons share. */
export const BUTTON_VARIANTS = {
  primary: { className: 'border-primary bg-primary', contentColor: 'onPrimary' },
  secondary: { className: 'border-outline bg-surfaceRaised', contentColor: 'textPrimary' },
  outline: { className: 'border-outlineStrong bg-surfaceActive', contentColor: 'textPrimary' },
  ghost: { className: 'border-transparent', contentColor: 'textPrimary' },
  danger: { className: 'border-recording/40 bg-recording/5', contentColor: 'recording' },
} satisfies Record<string, { className: string; contentColor: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
