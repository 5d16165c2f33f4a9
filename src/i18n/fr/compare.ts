import type { compare as englishMessages } from '../en/compare';

export const compare: typeof englishMessages = {
  title: 'Comparaisons',
  singleTitle: 'Comparaison',
  create: 'Nouvelle comparaison',
  comparedOn: 'Comparés le {{date}}',
  pairLabel: '{{earlierTitle}} et {{laterTitle}}',
  offer: {
    title: 'Deux tirages, côte à côte',
    message: 'Voyez ce qui revient, ce qui se déplace et ce qui change de sens.',
    benefits: {
      layout: 'Pierres et réflexions en regard, quelles que soient les méthodes',
      sharedRunes: 'Les runes en commun, repérées pour vous',
      note: 'Une note personnelle, à retrouver plus tard',
    },
  },
  locked: {
    title: 'Comparer est réservé à Premium',
    message: 'Vous pouvez toujours lire, modifier et supprimer vos comparaisons enregistrées.',
  },
  picker: {
    firstTitle: 'Choisir un premier tirage',
    secondTitle: 'Le comparer à…',
    selected: 'Tirage choisi',
    deselect: 'Choisir un autre premier tirage',
    noMatch: 'Essayez avec moins de mots, ou avec d’autres.',
    tooFew: {
      title: 'Il faut deux tirages',
      message: 'Dès que votre journal en comptera deux, vous pourrez les mettre côte à côte ici.',
    },
  },
  sharedCount_zero: 'Aucune rune en commun',
  sharedCount_one: '{{count}} rune en commun',
  sharedCount_other: '{{count}} runes en commun',
  shared: {
    title: 'Dans les deux tirages',
    mark: 'dans les deux tirages',
    changes: {
      none: 'Même position, même sens',
      position: 'Autre position',
      orientation: 'Même position, autre sens',
      both: 'Autre position, autre sens',
    },
  },
  openReadingHint: 'Ouvre ce tirage',
  reflections: { title: 'Vos réflexions', empty: 'Rien d’écrit pour le moment.' },
  note: { title: 'Votre note', placeholder: 'Qu’est-ce qui a changé ? Qu’est-ce qui demeure ?' },
  changeReadings: 'Choisir d’autres tirages',
  save: 'Enregistrer la comparaison',
  saved: 'Comparaison enregistrée.',
  leave: 'Cette comparaison et votre note n’ont pas été enregistrées.',
  delete: {
    button: 'Supprimer cette comparaison',
    listButton: 'Supprimer la comparaison entre {{readings}}',
    title: 'Supprimer cette comparaison ?',
    message: 'Sa note sera supprimée définitivement. Les deux tirages restent dans votre journal.',
    done: 'Comparaison supprimée.',
    failed: 'La comparaison n’a pas pu être supprimée.',
  },
};
