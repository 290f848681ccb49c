export const system = {
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  load: {
    title: 'Your records could not be opened',
    message:
      'Nothing was changed or deleted. If trying again does not help, close Evenkeel fully and open it again.',
  },
  notFound: {
    title: 'That link leads nowhere',
    message: 'It may be out of date. Your records are not affected.',
    action: 'Go to Today',
  },
  unreadable: {
    title: 'Some records cannot be shown',
    message:
      'They are damaged or come from a newer version of Evenkeel. They are kept as they are. Updating the app may bring them back.',
  },
} as const;
