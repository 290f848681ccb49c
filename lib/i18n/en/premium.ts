export const premium = {
  seePremium: 'See Premium',
  features: {
    cravings: {
      title: 'Cravings patterns',
      description: 'See when food noise peaks, what sets it off and which moves help.',
    },
    photoCompare: {
      title: 'Photo compare',
      description: 'Put two photos side by side, with dates and weights.',
    },
    report: {
      title: 'PDF report',
      description: 'A printable summary for your doctor, with charts.',
    },
    workouts: {
      title: 'Full workout library',
      description: 'All twelve routines, from chair-supported to moderate.',
    },
  },
} as const;
