import type { ColorName } from '../theme/presets';
import type { IconName } from './Icon';

/** The icon and colour of each kind of message, in banners and toasts. */
export const TONES = {
  info: { icon: 'information-outline', color: 'textSecondary' },
  success: { icon: 'check-circle', color: 'success' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'recording' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export type Tone = keyof typeof TONES;
