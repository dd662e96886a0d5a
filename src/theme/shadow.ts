import type { ViewStyle } from 'react-native';

/** Separates a view that floats without a backdrop, such as a toast, from the content under it. */
export const FLOATING_SHADOW_STYLE: ViewStyle = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)' };
