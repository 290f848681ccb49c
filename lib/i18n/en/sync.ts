export const sync = {
  title: 'iCloud sync',
  switchLabel: 'Sync with iCloud',
  lastSync: 'Last sync',
  lastSyncTime: '{{date}}, {{time}}',
  neverSynced: 'Not yet',
  pending: 'Waiting to upload',
  pendingCount_zero: 'Nothing',
  pendingCount_one: '1 change',
  pendingCount_other: '{{count, number}} changes',
  pendingDeletion: 'Data you deleted earlier',
  pendingDeletionHint: 'Leaves iCloud when this phone next reaches the account that holds it',
  syncNow: 'Sync now',
  details: 'See details',
  review: 'Choose what to do',
  keepOff: 'Keep it here, with sync off',
  privacy:
    'Your records and photos are copied, encrypted, to your own iCloud account and never reach our servers. Turning sync off leaves that copy in place. To remove it, use Delete all data.',
  progress: {
    downloading: '{{completedCount, number}} records downloaded so far',
    uploading: '{{completedCount, number}} of {{totalCount, number}} records uploaded',
    downloadingPhotos: '{{completedCount, number}} of {{totalCount, number}} photos downloaded',
  },
  state: {
    unsupported: {
      title: 'Your data stays on this phone',
      message:
        'This version of Evenkeel does not sync with iCloud. You can export your records from Me.',
    },
    upToDate: {
      title: 'Up to date',
      message: 'Your records and photos are on this phone and in your iCloud.',
    },
    syncing: {
      title: 'Syncing',
      message: 'You can keep using the app.',
    },
    off: { title: 'Sync off', message: 'New records and photos stay on this phone.' },
    signedOut: {
      title: 'Sync off',
      message:
        'Your records stay on this phone. To sync them, sign in to iCloud in Settings and turn it on for Evenkeel.',
    },
    restricted: {
      title: 'Sync off',
      message:
        'Screen Time or a device profile restricts iCloud here. Your records stay on this phone.',
    },
    accountUnavailable: {
      title: 'iCloud is not ready',
      message:
        'Your Apple Account may need your attention in Settings. Sync resumes when it is ready.',
    },
    offline: { title: 'You’re offline', message: 'Sync resumes when you are back online.' },
    storageFull: {
      title: 'iCloud is full',
      message:
        'New changes are saved on this phone only. To upload them, free some iCloud storage in Settings.',
    },
    busy: { title: 'iCloud is busy', message: 'Evenkeel will try again shortly.' },
    updateRequired: {
      title: 'Update Evenkeel',
      message:
        'Some records come from a newer version of the app. They are safe in iCloud and will appear after you update.',
    },
    misconfigured: {
      title: 'Sync is not working',
      message:
        'The fault is in the app, not your phone, and nothing on this phone is affected. Check the App Store for an update.',
    },
    failed: {
      title: 'Sync did not finish',
      message: 'Nothing is lost. Evenkeel will try again shortly.',
    },
    existingData: {
      title: 'iCloud already has your data',
      message:
        'Another device, or an earlier install, saved Evenkeel data in this iCloud account. Sync is paused until you choose.',
    },
    accountChanged: {
      title: 'Different iCloud account',
      message:
        'The data on this phone was synced with another account. Nothing goes to this one unless you agree.',
    },
    deletedElsewhere: {
      title: 'Deleted on another device',
      message:
        'Your Evenkeel data was deleted from iCloud. This phone still has its own copy and will not upload it.',
    },
    uploadAgain: {
      title: 'No longer in iCloud',
      message: 'This phone’s data was removed from iCloud. It is uploaded again only if you agree.',
    },
  },
  accept: {
    existingData: {
      label: 'Combine and sync',
      question: 'Combine this phone’s data with iCloud?',
      explanation:
        'Records and photos from both are kept. Where both have the same record, the later edit is kept. Your original profile stays.',
    },
    accountChanged: {
      label: 'Sync with this account',
      question: 'Is this your own iCloud account?',
      explanation:
        'Every record and photo on this phone will be uploaded to it and combined with any Evenkeel data it holds. The previous account keeps its copy, which this phone can then no longer delete.',
    },
    uploadAgain: {
      label: 'Upload again',
      question: 'Upload this phone’s data to iCloud?',
      explanation:
        'Every record and photo on this phone will be uploaded and combined with any Evenkeel data in iCloud.',
    },
  },
  eraseHere: 'Erase it here too',
  restore: {
    title: 'Welcome back',
    subtitle: 'Your iCloud account has Evenkeel data. Carry on where you left off.',
    records: 'Your records',
    recordsHint: 'Measurements, logs and check-ins',
    plan: 'Your plan',
    planHint: 'Goal, phase, triggers and badges',
    photos: 'Your private photos',
    photosHint: 'Still locked behind Face ID or your passcode',
    accept: 'Continue with my data',
    decline: 'Set up without iCloud',
    declineQuestion: 'Set up without iCloud?',
    declineExplanation:
      'Your data stays in iCloud as it is, and sync is turned off on this phone. You can turn it on later in Me.',
    declineConfirm: 'Turn sync off',
    progressTitle: 'Restoring your data',
    progressSubtitle: 'If you leave, this resumes when you return.',
    connecting: 'Connecting to iCloud',
  },
} as const;
