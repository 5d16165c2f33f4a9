import type { practice as englishMessages } from '../en/practice';

export const practice: typeof englishMessages = {
  stepRune: 'Étape {{stepNumber}} · {{name}}',
  list: {
    overline: 'Sept étapes, à votre rythme',
    title: 'Pratiques',
    emphasis: 'guidées.',
    introduction:
      'Chaque étape propose une rune, un exercice et une question. Arrêtez-vous quand vous voulez : vous reprendrez au même endroit.',
    modernNote: 'Ces pratiques sont des méthodes de réflexion contemporaines, et non historiques.',
  },
  status: { notStarted: 'À découvrir', completed: 'Terminée' },
  locked: {
    title: 'Les pratiques guidées font partie de Premium',
    message: 'Les exercices de chaque fiche de rune restent gratuits.',
  },
  lapsed: {
    continueTitle: 'La suite est réservée à Premium',
    restartTitle: 'Il faut Premium pour recommencer',
    message: 'Vous pouvez toujours lire, modifier ou supprimer ce que vous avez écrit.',
  },
  overview: { overline: 'Pratique guidée', steps: 'Les sept étapes', begin: 'Commencer' },
  step: {
    instruction: 'À vous',
    previous: 'Précédente',
    next: 'Suivante',
    finish: 'Terminer',
  },
  answers: {
    title: 'Vos réponses',
    label: 'Votre réponse à l’étape {{stepNumber}}',
    placeholder: 'Quelques mots suffisent…',
    empty: {
      title: 'Pas encore de réponse',
      message: 'Vous retrouverez ici ce que vous écrivez à chaque étape.',
    },
    backToStep: 'Revenir à l’étape {{stepNumber}}',
  },
  restart: {
    button: 'Recommencer',
    title: 'Recommencer cette pratique ?',
    message: 'Vos réponses seront effacées et vous reviendrez à la première étape.',
    confirm: 'Tout recommencer',
  },
  delete: {
    button: 'Supprimer mes réponses',
    title: 'Supprimer vos réponses ?',
    message: 'Vos réponses et votre progression dans cette pratique seront supprimées.',
    done: 'Vos réponses ont été supprimées.',
    failed: 'Vos réponses n’ont pas pu être supprimées.',
  },
};
