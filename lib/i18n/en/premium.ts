export const premium = {
  title: 'Evenkeel Premium',
  activeTitle: 'You have Premium',
  seePremium: 'See Premium',
  alwaysFree: 'Logging, zones, alerts and community stay free.',
  features: {
    cravings: {
      title: 'Cravings patterns',
      benefit: 'When food noise peaks, and what helps',
      description: 'See when food noise peaks, what sets it off and which moves help.',
    },
    photoCompare: {
      title: 'Photo compare',
      benefit: 'Any two photos, side by side',
      description: 'Put two photos side by side, with dates and weights.',
    },
    report: {
      title: 'PDF report',
      benefit: 'Your months on two pages for your doctor',
      description: 'Print or send this summary with your weight chart, food noise and check-ins.',
    },
    workouts: {
      title: 'Full workout library',
      benefit: 'Every routine, no equipment needed',
      description: 'All twelve routines, from chair-supported to moderate.',
    },
  },
  plan: 'Plan',
  plans: {
    year: { name: 'Yearly', price: '{{price}} a year' },
    month: { name: 'Monthly', price: '{{price}} a month' },
  },
  subscribe: 'Subscribe for {{price}}',
  renewalTerms:
    'Charged to your Apple Account. Renews automatically at {{price}} unless you cancel in Settings at least 24 hours before the period ends.',
  restore: 'Restore',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  manage: 'Manage subscription',
  afterEnding: 'If your subscription ends, everything you logged stays yours to see and export.',
  loadingPrices: 'Loading prices',
  pricesFailed: {
    title: 'Prices could not be loaded',
    message: 'Check your connection, then try again.',
  },
  unavailable: {
    title: 'Purchases are not available',
    message: 'Premium can’t be bought in this version. Everything free works as usual.',
  },
  problems: {
    purchaseFailed: {
      title: 'The purchase did not finish',
      message: 'Check your connection and try again. If you were charged, tap Restore.',
    },
    restoreFailed: {
      title: 'Purchases could not be restored',
      message: 'Check your connection, then try again.',
    },
    nothingToRestore: {
      title: 'No active subscription found',
      message: 'Check that you are signed in to the Apple Account you subscribed with.',
    },
  },
  status: {
    free: 'You’re on the free plan',
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    ended: 'Ended {{date}}',
  },
} as const;
