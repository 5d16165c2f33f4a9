import type { cast as englishMessages } from '../en/cast';

export const cast: typeof englishMessages = {
  start: 'Faire un tirage',
  remainingDraws: 'il en reste {{remainingCount}} sur {{limit}}',
  changeMode: 'Tirer autrement',
  showResults: 'Lire le tirage',
  spreads: {
    overline: 'Nouveau tirage',
    drawsOverline: 'Tirages du jour · {{remainingDrawsText}}',
    title: 'Choisir un',
    emphasis: 'tirage.',
    premium: 'Avec Premium',
    modernNote:
      'Les tirages sont une méthode de réflexion contemporaine. Aucune source historique ne les décrit.',
  },
  unfinished: {
    title: 'Tirage en cours',
    progress_one: '{{count}} pierre sur {{positionCount}}',
    progress_other: '{{count}} pierres sur {{positionCount}}',
    resume: 'Reprendre',
  },
  conflict: {
    title: 'Un tirage est déjà en cours',
    message: 'En commencer un autre efface sa question et ses pierres.',
    resume: 'Le reprendre',
    discard: 'L’abandonner et recommencer',
  },
  discard: {
    button: 'Abandonner ce tirage',
    title: 'Abandonner ce tirage ?',
    message: 'Sa question et ses pierres ne seront pas conservées.',
    confirm: 'Abandonner',
  },
  noDraft: {
    title: 'Aucun tirage en cours',
    message: 'Choisissez une méthode pour en commencer un.',
  },
  question: {
    title: 'Qu’avez-vous en tête ?',
    label: 'Votre question',
    placeholder: 'Une question ou un sujet, si vous le souhaitez…',
    hint: 'Elle reste sur ce téléphone et n’influence ni les pierres ni leurs textes.',
    skip: 'Continuer sans question',
    examplesTitle: 'Quelques points de départ',
    examples: {
      attention: 'À quoi prêter attention aujourd’hui ?',
      overlooking: 'Qu’est-ce qui m’échappe ?',
      nextStep: 'Quel pourrait être mon prochain pas ?',
    },
  },
  mode: {
    title: 'Comment tirer les runes ?',
    backToQuestion: 'Revenir à la question',
    unlimited: 'Sans limite',
    digital: {
      title: 'Tirage numérique',
      description: 'Retournez des pierres tirées au hasard par votre téléphone.',
    },
    physical: {
      title: 'Vos propres pierres',
      description: 'Tirez avec votre jeu, puis saisissez le résultat.',
    },
  },
  limit: {
    title: 'Limite du jour atteinte',
    message:
      'La formule gratuite offre {{limit}} tirages numériques par jour, renouvelés à minuit. Vous pouvez toujours tirer vos propres pierres, ou lever la limite avec Premium.',
  },
  draw: {
    button: 'Tirer la {{stoneOrdinal}} pierre',
    ordinals: [
      'première',
      'deuxième',
      'troisième',
      'quatrième',
      'cinquième',
      'sixième',
      'septième',
      'huitième',
      'neuvième',
    ],
    complete: 'Votre tirage est complet. Regardez-le un instant avant de lire.',
  },
  physical: {
    prompt: '{{label}} : quelle pierre ?',
    orientation: 'Sens de la pierre',
    next: 'Pierre suivante',
    duplicate: 'Cette pierre est déjà dans ce tirage.',
    swapMessage: '{{firstName}} et {{secondName}} peuvent échanger leurs places.',
    swap: 'Les échanger',
    correct: 'Corriger les pierres',
  },
  results: { save: 'Enregistrer dans le journal', saved: 'Tirage enregistré dans votre journal.' },
};
