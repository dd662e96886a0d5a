import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Plays the light tap used for drag pick-up, record and destructive confirmation. */
export function playHaptic(): void {
  // A device without a vibration motor rejects, and has nothing to play.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
