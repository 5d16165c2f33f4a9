import type { tags as englishMessages } from '../en/tags';

export const tags: typeof englishMessages = {
  title: 'Étiquettes',
  tagCount_one: '{{count, number}} étiquette',
  tagCount_other: '{{count, number}} étiquettes',
  overline: 'Dans votre journal',
  introduction:
    'Touchez une étiquette pour voir ses tirages. Pour en fusionner deux, donnez à l’une le nom de l’autre.',
  empty: {
    title: 'Pas encore d’étiquette',
    message:
      'Ouvrez un tirage et ajoutez une étiquette sous votre réflexion. Vous la retrouverez ici.',
    action: 'Ouvrir le journal',
  },
  rename: {
    open: 'Renommer l’étiquette {{tag}}',
    title: 'Renommer l’étiquette',
    input: 'Nouveau nom',
    submit: 'Renommer',
    emptyName: 'Donnez un nom à l’étiquette.',
    leave: 'Le nom saisi n’a pas été enregistré.',
    done: 'Étiquette renommée.',
  },
  merge: {
    suggestions: 'Ou la fusionner avec',
    suggestion: 'Fusionner avec {{tag}}',
    noticeTitle: '« {{tag}} » existe déjà',
    noticeMessage: 'Les deux étiquettes n’en feront plus qu’une.',
    title: 'Fusionner ces étiquettes ?',
    message_one: 'Le tirage qui porte « {{tag}} » portera « {{targetTag}} » à la place.',
    message_other:
      'Les {{count, number}} tirages qui portent « {{tag}} » porteront « {{targetTag}} » à la place.',
    submit: 'Fusionner les étiquettes',
    confirm: 'Fusionner',
    done: 'Étiquettes fusionnées.',
  },
  remove: {
    title: 'Retirer « {{tag}} » ?',
    message_one: 'L’étiquette sera retirée d’un tirage, qui restera dans votre journal.',
    message_other:
      'L’étiquette sera retirée de {{count, number}} tirages, qui resteront dans votre journal.',
    confirm: 'Retirer',
    done: 'Étiquette retirée.',
    failed: 'L’étiquette n’a pas pu être retirée.',
  },
};
