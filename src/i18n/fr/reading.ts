import type { reading as englishMessages } from '../en/reading';

export const reading: typeof englishMessages = {
  compare: 'Comparer à un autre tirage',
  reflection: {
    title: 'Votre réflexion',
    placeholder: 'Qu’est-ce qui vous frappe ? Qu’est-ce qui sonne juste, ou faux ?',
  },
  stoneNote: {
    add: 'Note',
    addLabel: 'Ajouter une note sur {{name}}',
    title: 'Votre note',
    label: 'Votre note sur {{name}}',
    placeholder: 'Que voyez-vous dans cette pierre ?',
  },
  tags: {
    chip: 'Étiquette',
    open: 'Ajouter une étiquette',
    input: 'Nouvelle étiquette',
    addSuggestion: 'Ajouter l’étiquette {{tag}}',
    remove: 'Retirer l’étiquette {{tag}}',
    leave: 'L’étiquette saisie n’a pas été ajoutée.',
    errors: {
      duplicate: 'Ce tirage porte déjà cette étiquette.',
      tooLong:
        'Une étiquette compte au plus {{maxLength}} caractères. Celle-ci en a {{count}} de trop.',
      tooMany:
        'Un tirage porte au plus {{maxTagCount}} étiquettes. Retirez-en une pour en ajouter une autre.',
    },
  },
  followUps: {
    title: 'Observations',
    empty: 'Revenez dans quelque temps pour noter ce qui s’est passé.',
    add: 'Ajouter une observation',
    label: 'Observation du {{date}}',
    placeholder: 'Que s’est-il passé depuis ?',
    delete: 'Supprimer l’observation du {{date}}',
    deleteTitle: 'Supprimer cette observation ?',
  },
  revisit: {
    title: 'Relecture',
    none: {
      title: 'Prévoir une relecture',
      subtitle: 'Ce tirage vous attendra dans l’onglet Aujourd’hui.',
    },
    planned: { title: 'Prévue le {{date}}', subtitle: 'Changer ou retirer la date' },
    done: { title: 'Relecture du {{date}} faite', subtitle: 'En prévoir une autre' },
    due: {
      title: 'Le moment de relire',
      message: 'Vous aviez prévu de revenir à ce tirage. Que s’est-il passé depuis ?',
      write: 'Écrire',
      markDone: 'C’est fait',
      move: 'Reporter',
    },
    finish: 'Marquer la relecture comme faite',
    markedDone: 'Relecture marquée comme faite.',
    sheetTitle: 'Quand le relire ?',
    presets: { week: 'Dans une semaine', month: 'Dans un mois', threeMonths: 'Dans trois mois' },
    otherDate: 'Autre date',
    useDate: 'Choisir cette date',
    clear: 'Retirer la relecture',
  },
  edit: {
    title: 'Modifier le tirage',
    castTitle: 'Date et pierres',
    date: 'Tiré le',
    digitalNote:
      'Un tirage numérique garde sa date et ses pierres. Seul un tirage fait avec vos propres pierres peut être corrigé.',
    saveStones: 'Enregistrer les pierres',
    leaveStones: 'Vos corrections n’ont pas été enregistrées.',
  },
  delete: {
    button: 'Supprimer ce tirage',
    title: 'Supprimer ce tirage ?',
    followUps_one: 'Son observation sera supprimée avec lui.',
    followUps_other: 'Ses {{count}} observations seront supprimées avec lui.',
    comparisons_one: 'La comparaison qui l’utilise sera aussi supprimée.',
    comparisons_other: 'Les {{count}} comparaisons qui l’utilisent seront aussi supprimées.',
    done: 'Tirage supprimé.',
    failed: 'Le tirage n’a pas pu être supprimé.',
  },
};
