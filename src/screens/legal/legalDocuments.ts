import type { RouteParameters } from '../../navigation/routes';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<RouteParameters['Legal']['document'], LegalDocument> = {
  privacy: {
    title: 'Privacy policy',
    summary: 'Barline has no account, no ads and no tracking. Your music stays on your device.',
    sections: [
      {
        heading: 'On your device',
        text: 'Your songs, recordings, styles, MIDI controls and settings are stored on this device. They leave it only when you share or export a file, or as part of a device backup that you have turned on. Deleting the app deletes them.',
      },
      {
        heading: 'Purchases',
        text: 'Apple or Google handles your payment under its own privacy policy. Barline asks the store for its prices and whether you own Pro, and keeps the answer on this device. We never see your name or payment details. The store gives us purchase records that are not linked to your identity.',
      },
      {
        heading: 'Bluetooth',
        text: 'Barline asks for Bluetooth access when you first scan for a MIDI device, and uses it for nothing else. Android 11 and earlier require the location permission for that scan. Barline never reads your location.',
      },
      {
        heading: 'Microphone',
        text: 'Barline records the notes that you play, not sound. It has no access to your microphone.',
      },
      {
        heading: 'Questions',
        text: 'Use the support contact on Barline’s page in the App Store or Google Play.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary: 'The music that you make with Barline is yours to perform and release, royalty-free.',
    sections: [
      {
        heading: 'Your music',
        text: 'You may perform, record, sell and release anything that you make with Barline, including the parts that its styles generate, without paying royalties or giving credit. This also holds after Pro ends. You are responsible for the rights to songs by other people that you enter or import.',
      },
      {
        heading: 'Your licence',
        text: 'You may use Barline on the devices that your store account allows. You may not sell or distribute the app, or its styles as a collection. The terms of the store that you got it from also apply.',
      },
      {
        heading: 'Yearly plan',
        text: 'The yearly plan is charged to your store account when you confirm it, or when its free trial ends. It renews every year at the price that the store shows, unless you cancel at least 24 hours before the renewal. You can cancel in your store account’s subscription settings, and keep Pro until the paid period ends.',
      },
      {
        heading: 'Lifetime plan',
        text: 'The lifetime plan is one payment, and never renews. Buying it does not cancel a yearly plan, so cancel that in your store account.',
      },
      {
        heading: 'When Pro ends',
        text: 'Nothing is deleted, and all of your songs still open and can be edited. A song that uses a Pro style plays with a free style of the same genre. Pro works offline for 30 days after the store last confirmed it.',
      },
      {
        heading: 'Refunds',
        text: 'Apple or Google handles refunds. A refund ends Pro.',
      },
      {
        heading: 'Warranty',
        text: 'Barline is provided as is, as far as the law allows. Your device holds the only copy of your songs, so export the ones that matter to you. These terms do not limit your rights as a consumer.',
      },
    ],
  },
};
