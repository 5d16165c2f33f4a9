import type { reminders as englishMessages } from '../en/reminders';

export const reminders: typeof englishMessages = {
  title: 'Rappel quotidien',
  summary: 'Un mot discret par jour, sans rien montrer de vos écrits.',
  time: 'Heure',
  notification: {
    title: 'La rune du jour vous attend',
    body: 'Accordez-lui un moment de calme.',
  },
  denied: {
    title: 'Les notifications de Kylver sont désactivées',
    message: 'Autorisez-les dans les réglages du téléphone, puis revenez ici.',
    action: 'Ouvrir les réglages',
  },
  permissionWithdrawn:
    'Votre rappel quotidien est désactivé, car les notifications ne sont plus autorisées.',
  updateFailed: 'Votre rappel quotidien n’a pas pu être mis à jour.',
  openSettingsFailed: 'Impossible d’ouvrir les réglages du téléphone.',
};
