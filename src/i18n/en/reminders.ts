export const reminders = {
  title: 'Daily reminder',
  summary: 'One quiet note a day. It never shows what you wrote.',
  time: 'Time',
  notification: {
    title: 'Today’s rune is ready',
    body: 'Take a quiet moment with it.',
  },
  denied: {
    title: 'Notifications are off for Kylver',
    message: 'Allow them in your phone’s settings, then come back here.',
    action: 'Open phone settings',
  },
  permissionWithdrawn: 'Your daily reminder is off, because notifications are no longer allowed.',
  updateFailed: 'Your daily reminder could not be updated.',
  openSettingsFailed: 'Your phone’s settings could not be opened.',
};
