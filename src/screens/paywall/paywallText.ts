import type { BannerProps } from '../../components/Banner';
import type { Entitlement, Product, TrialPeriod } from '../../services/billing/Billing';
import { formatQuantity } from '../../song/formatCount';
import { FREE_SONG_LIMIT, type Feature } from '../../store/accessStore';
import type { CheckoutResult } from '../../store/entitlementStore';

interface Introduction {
  title: string;
  message: string;
}

const GENERAL_INTRODUCTION: Introduction = {
  title: 'Get the whole band',
  message: 'Barline is free to use. Pro adds every style and lifts the limits.',
};

const INTRODUCTIONS: Record<Feature, Introduction> = {
  newSong: {
    title: 'Keep every song',
    message: `The free version holds ${FREE_SONG_LIMIT} songs of your own. Get Pro for more, or delete one and carry on for free.`,
  },
  proStyle: {
    title: 'Play every style',
    message: 'That style is part of Pro. Every genre also has a style that stays free.',
  },
  midiExport: {
    title: 'Take it to your DAW',
    message: 'MIDI export is part of Pro. Saving a song file as a backup stays free.',
  },
  mixerBindings: {
    title: 'Mix with real faders',
    message: 'Mixer control is part of Pro. Mapping play, record, loop and undo stays free.',
  },
  myStyles: {
    title: 'Make your own styles',
    message: 'My Styles is part of Pro. Every genre also has a style that stays free.',
  },
};

export function getIntroduction(reason: Feature | null): Introduction {
  return reason ? INTRODUCTIONS[reason] : GENERAL_INTRODUCTION;
}

export const OFFLINE_TITLE = 'Try again when online';

export const CHECKOUT_BANNERS: Record<CheckoutResult, BannerProps | null> = {
  cancelled: null,
  purchased: { tone: 'success', title: 'Welcome to Pro', message: 'Everything is unlocked.' },
  restored: { tone: 'success', title: 'Purchase restored', message: 'Everything is unlocked.' },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Pro purchase. Did you buy it with another one?',
  },
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Pro starts by itself once the payment goes through. You can close this page.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: OFFLINE_TITLE,
    message: 'The store did not answer. If you have paid, Pro starts as soon as it does.',
  },
  refused: {
    tone: 'error',
    title: 'The store declined this',
    message: 'Your plan has not changed. Check your store account and try again.',
  },
};

export function formatTrial({ count, unit }: TrialPeriod): string {
  return `${formatQuantity(count, unit)} free`;
}

export function getPurchaseLabel({ kind, trial, displayPrice }: Product): string {
  if (kind === 'lifetime') return `Buy for ${displayPrice}`;
  return trial ? 'Start free trial' : `Subscribe for ${displayPrice} a year`;
}

export function describeTerms(product: Product, storeName: string, isSubscribed: boolean): string {
  if (product.kind === 'lifetime') {
    return isSubscribed
      ? `One payment. It does not cancel your yearly plan: do that in your ${storeName} account.`
      : 'One payment, with no subscription and no renewal.';
  }
  const trial = product.trial ? `${formatTrial(product.trial)}, then ` : '';
  return `${trial}${product.displayPrice} a year. Renews automatically unless you cancel in your ${storeName} account 24 hours before.`;
}

function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, { dateStyle: 'long' });
}

export function describePlan({ kind, trialEndsAt, expiresAt }: Entitlement): string {
  if (kind === 'lifetime') return 'Yours for good. Thank you for supporting Barline.';
  if (trialEndsAt) return `Free trial until ${formatDate(trialEndsAt)}`;
  return expiresAt ? `Paid until ${formatDate(expiresAt)}` : 'Renews every year until you cancel';
}
