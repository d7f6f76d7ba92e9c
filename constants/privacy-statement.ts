// docs/privacy.md has the same text for the store listings. A unit test compares the two.
import type { IconName } from '@/types/icon';

export const PRIVACY_HEADLINE = 'Nothing leaves this phone';

export const PRIVACY_SUMMARY =
  'Snakelet has no account, no ads and no analytics, and it never uses the network. There is no cloud backup, so removing the app removes your data.';

export const PRIVACY_SECTIONS: { title: string; icon: IconName; text: string }[] = [
  {
    title: 'What we collect',
    icon: 'eye-off',
    text: 'Nothing. The makers of Snakelet receive no personal details, usage figures, crash reports or identifiers from the app. Nobody else does either, so there is nothing to share or sell.',
  },
  {
    title: 'What stays on your device',
    icon: 'phone-portrait',
    text: 'Your progress, flashcards, XP, settings and everything you write or save are kept in the app’s private storage. They are left out of iCloud and Google backups.',
  },
  {
    title: 'Your programs',
    icon: 'code-slash',
    text: 'Python runs on your device. Your code, your answers and the output are never sent anywhere, and a program cannot reach the internet or another app’s data.',
  },
  {
    title: 'Notifications',
    icon: 'notifications',
    text: 'If you turn on the daily reminder, Snakelet asks to show notifications. Your device schedules them, with no server involved. You can withdraw the permission at any time in your device’s settings.',
  },
  {
    title: 'Deleting your data',
    icon: 'trash',
    text: 'Your data is kept until you delete it. In Settings, “Reset progress” clears your learning and “Delete all data” clears everything. Removing the app does too. There is no other copy, so it cannot be restored.',
  },
  {
    title: 'Outside Snakelet',
    icon: 'storefront',
    text: 'Your app store, your device and your keyboard have their own privacy settings and policies. For a question about this statement, use the developer contact on Snakelet’s store page.',
  },
];
