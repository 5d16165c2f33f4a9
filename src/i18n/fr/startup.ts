import type { startup as englishMessages } from '../en/startup';

export const startup: typeof englishMessages = {
  tabs: {
    today: 'Aujourd’hui',
    library: 'Bibliothèque',
    cast: 'Tirage',
    journal: 'Journal',
    more: 'Plus',
  },
  failures: {
    database: {
      title: 'Impossible d’ouvrir votre journal',
      message:
        'Kylver n’a rien effacé. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
    },
    newerDatabase: {
      title: 'Une mise à jour est nécessaire',
      message:
        'Votre journal a été ouvert avec une version plus récente de Kylver. Mettez l’application à jour pour le retrouver.',
    },
    render: {
      title: 'Impossible d’afficher cet écran',
      message: 'Kylver a rencontré un problème. Ce que vous avez enregistré est intact.',
    },
  },
  welcome: {
    begin: 'Découvrir la rune du jour',
    purpose: {
      title: 'Apprendre, tirer, écrire',
      message: 'Découvrez les 24 runes du vieux futhark et tenez le journal de vos tirages.',
    },
    noPrediction: {
      title: 'Kylver ne prédit rien',
      message:
        'Un tirage est une façon moderne de réfléchir. L’histoire est toujours présentée à part.',
    },
    privacy: {
      title: 'Tout reste sur ce téléphone',
      message: 'Ni compte ni cloud. Votre journal n’en sort que si vous l’exportez.',
    },
  },
};
