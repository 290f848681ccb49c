export const deletion = {
  title: 'Delete all data',
  subtitle: 'This is permanent. We hold no copy and cannot bring it back.',
  phone: 'This phone',
  phoneHint: 'Every record, photo and reminder',
  cloud: 'Your iCloud',
  cloudHint: 'The synced copy. Your other devices will ask whether to erase theirs.',
  cloudUnsyncedHint: 'The Evenkeel data found there, although this phone has not synced it',
  community: 'Community identity',
  communityHint: 'Your posts stay, shown as from a deleted user',
  footnote:
    'An export holds your records but not your photos. Earlier exports and iPhone backups are not changed. A subscription continues until you cancel it in the App Store.',
  exportFirst: 'Export your records first',
  offlineTitle: 'You’re offline',
  offlineMessage:
    'This phone is erased at once. The rest follows when you next open Evenkeel online, so keep the app installed until then.',
  question: 'Delete all your data?',
  explanation: 'Your records, photos and community identity will be deleted for good.',
  confirm: 'Delete everything',
  running: { title: 'Deleting your data', message: 'This takes a moment.' },
  failed: {
    title: 'Deletion did not finish',
    message: 'Some of your data may still be on this phone. Try again to remove it.',
  },
  done: { title: 'Your data is deleted', message: 'Nothing of yours remains on this phone.' },
  cloudPending: {
    title: 'This phone is erased',
    message:
      'Your iCloud copy is deleted as soon as Evenkeel is open, online and signed in to the same iCloud account. Keep the app installed until then.',
  },
  identityPending: {
    title: 'This phone is erased',
    message:
      'Your community identity is deleted as soon as Evenkeel is open and can reach the community. Keep the app installed until then.',
  },
  bothPending: {
    title: 'This phone is erased',
    message:
      'Your iCloud copy and community identity are deleted as soon as Evenkeel can reach them. Open it again while online and signed in to the same iCloud account, and keep it installed until then.',
  },
} as const;
