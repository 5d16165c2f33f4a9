export const startup = {
  tabs: { today: 'Today', library: 'Library', cast: 'Cast', journal: 'Journal', more: 'More' },
  failures: {
    database: {
      title: 'Your journal could not be opened',
      message:
        'Kylver has not erased anything. Check that your phone has free space, then try again.',
    },
    newerDatabase: {
      title: 'Kylver needs an update',
      message: 'Your journal was last opened by a newer version. Update the app to open it again.',
    },
    render: {
      title: 'This screen could not be shown',
      message: 'Something went wrong in Kylver. What you have saved is untouched.',
    },
  },
  welcome: {
    begin: 'See today’s rune',
    purpose: {
      title: 'Learn, cast, write',
      message: 'Get to know the 24 runes of the Elder Futhark and keep a journal of your readings.',
    },
    noPrediction: {
      title: 'It predicts nothing',
      message: 'A cast is a modern way to think something over. History is always marked apart.',
    },
    privacy: {
      title: 'Only on this phone',
      message: 'No account and no cloud. Your journal goes nowhere unless you export it.',
    },
  },
};
