import type { backup as englishMessages } from '../en/backup';

export const backup: typeof englishMessages = {
  title: 'Sauvegarde',
  status: {
    lastExport: 'Dernier export',
    never: 'Aucun pour l’instant',
    today: 'Aujourd’hui',
    explanation:
      'Votre journal n’existe que sur ce téléphone, et pas dans sa sauvegarde cloud. Gardez-en une copie en lieu sûr.',
  },
  export: {
    title: 'Exporter',
    share: { title: 'Partager une sauvegarde', summary: 'Envoyez le fichier où vous voulez' },
    save: { title: 'Enregistrer dans un dossier', summary: 'Choisissez où ranger le fichier' },
    privacyNote: 'Le fichier n’est pas chiffré : quiconque le détient peut lire votre journal.',
    confirmation: {
      title: 'Avez-vous conservé le fichier ?',
      message: 'Kylver ne voit pas ce que devient un fichier partagé.',
      yes: 'Oui, je l’ai conservé',
      no: 'Non',
    },
    unsavedText: {
      title: 'Votre dernier texte manque à cette sauvegarde',
      message:
        'Il n’a pas pu être enregistré. Libérez de l’espace sur le téléphone, puis exportez à nouveau.',
    },
    saved: 'Sauvegarde enregistrée et vérifiée.',
    confirmed: 'La date de cet export est notée.',
    recordFailed: 'La sauvegarde est exportée, mais sa date n’a pas pu être notée.',
    failed: 'L’export a échoué. Votre téléphone manque peut-être d’espace.',
  },
  import: {
    title: 'Importer',
    pick: {
      title: 'Importer une sauvegarde',
      summary: 'Voyez son contenu, puis décidez',
    },
    validating: {
      title: 'Vérification de la sauvegarde',
      message: 'Un long journal peut demander un instant.',
    },
    importing: {
      title: 'Restauration du journal',
      message: 'Gardez l’application ouverte jusqu’à la fin.',
    },
    percentage: '{{percentage}} %',
    confirmation: {
      title: 'Remplacer votre journal ?',
      message:
        'La sauvegarde remplacera le journal et les réglages de ce téléphone, sans les fusionner.',
      exportDate: 'Sauvegarde du {{date}}',
      stored: 'Ce téléphone',
      incoming: 'Sauvegarde',
      counts: {
        readingCount: 'Tirages',
        followUpCount: 'Observations',
        comparisonCount: 'Comparaisons',
        reviewItemCount: 'Liste de révision',
      },
      countLabel:
        '{{name}} : {{storedCount, number}} sur ce téléphone, {{incomingCount, number}} dans le fichier',
      count: '{{value, number}}',
      exportFirst: 'Exporter d’abord ce journal',
      confirm: 'Remplacer',
    },
    imported: {
      title: 'Votre journal est restauré',
      message_one: 'Il compte maintenant {{count, number}} tirage.',
      message_other: 'Il compte maintenant {{count, number}} tirages.',
      action: 'Ouvrir le journal',
    },
    reloadFailed: 'Votre journal est restauré, mais n’a pas encore pu être affiché.',
    unchanged: 'Rien n’a changé dans votre journal.',
    pickAnother: 'Choisir un autre fichier',
  },
  errors: {
    titles: {
      unreadable: 'Impossible d’ouvrir ce fichier',
      empty: 'Ce fichier est vide',
      tooLarge: 'Ce fichier est trop volumineux',
      notUtf8: 'Ce fichier n’est pas un texte lisible',
      malformedJson: 'Ce fichier est incomplet ou abîmé',
      foreign: 'Ce n’est pas une sauvegarde Kylver',
      newerVersion: 'Une mise à jour est nécessaire',
      invalidField: 'Cette sauvegarde est abîmée',
      invalidRecord: 'Une entrée de la sauvegarde est abîmée',
      duplicateId: 'Cette sauvegarde contient un doublon',
      missingReference: 'Il manque une partie de la sauvegarde',
      writeFailed: 'L’import a échoué',
    },
    messages: {
      unreadable: 'S’il est stocké en ligne, téléchargez-le sur le téléphone, puis réessayez.',
      empty: 'Sa copie ou son téléchargement n’a peut-être pas abouti.',
      tooLarge: 'Une sauvegarde ne peut pas dépasser {{megabyteCount}} Mo.',
      notUtf8:
        'Une sauvegarde est un texte UTF-8. Ce fichier est d’un autre type, ou a été modifié.',
      malformedJson: 'Sa copie a peut-être été interrompue. Essayez un autre exemplaire.',
      foreign: 'Cherchez un fichier dont le nom commence par « kylver-backup ».',
      newerVersion:
        'Cette sauvegarde vient d’une version plus récente. Mettez l’application à jour pour l’importer.',
      invalidField: 'Le champ « {{field}} » est absent ou invalide.',
      invalidRecord: '{{record}} : cette entrée est illisible.',
      invalidRecordField: '{{record}} : le champ « {{field}} » est absent ou invalide.',
      duplicateId: '{{record}} : une entrée précédente porte le même identifiant.',
      missingReference:
        '{{record}} : le champ « {{field}} » renvoie à un élément absent du fichier.',
      writeFailed: 'Votre téléphone manque peut-être d’espace.',
    },
    records: {
      readings: 'Tirage {{number}}',
      followUps: 'Observation {{number}}',
      reviewItems: 'Élément à réviser {{number}}',
      practiceProgress: 'Pratique guidée {{number}}',
      comparisons: 'Comparaison {{number}}',
      activity: 'Ligne d’historique {{number}}',
      dailyRunes: 'Rune du jour {{number}}',
      runeNotes: 'Note de rune {{number}}',
      reviewSessions: 'Séance de révision {{number}}',
    },
  },
  reminder: {
    title: 'Et si vous faisiez une sauvegarde ?',
    neverExported: 'Votre journal s’étoffe, et vous ne l’avez pas encore exporté de ce téléphone.',
    outdated: 'Vous avez enregistré plusieurs tirages depuis votre dernier export, le {{date}}.',
    action: 'Sauvegarder',
  },
};
