import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {
  title: 'Réglages',
  more: {
    groups: { journal: 'Prendre du recul', learning: 'Apprendre', app: 'Votre application' },
    plans: 'Formules et statut',
    links: {
      history: { title: 'Historique', summary: 'Votre pratique, jour après jour' },
      insights: { title: 'Statistiques', summary: 'Votre journal en chiffres' },
      tags: { title: 'Étiquettes', summary: 'Vos sujets, bien rangés' },
      comparisons: { title: 'Comparaisons', summary: 'Deux tirages côte à côte' },
      review: { title: 'Révision', summary: 'Retenir noms et thèmes' },
      practices: { title: 'Pratiques guidées', summary: 'Approfondir, pas à pas' },
      settings: { title: 'Réglages', summary: 'Langue, thème et rappel' },
      backup: { title: 'Sauvegarde', summary: 'Exporter ou importer le journal' },
      about: { title: 'À propos', summary: 'Kylver et votre vie privée' },
    },
  },
  sections: { appearance: 'Apparence', practice: 'Votre pratique', journal: 'Votre journal' },
  language: { title: 'Langue', system: 'Système', en: 'English', fr: 'Français' },
  theme: { title: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  reversals: { title: 'Runes renversées', summary: 'Pour les prochains tirages et runes du jour' },
  haptics: { title: 'Vibrations', summary: 'Quand une pierre se pose' },
  erase: {
    title: 'Effacer mon journal',
    summary: 'Retirer vos écrits de ce téléphone',
    question: 'Effacer tout votre journal ?',
    message:
      'Vos tirages, notes, étiquettes et comparaisons seront retirés de ce téléphone, avec votre historique, votre liste de révision et vos pratiques. Vos réglages et votre formule sont conservés.',
    exportFirst: 'Sauvegarder d’abord',
    confirm: 'Tout effacer',
    done: 'Votre journal a été effacé.',
    failed: 'L’effacement de votre journal n’a pas abouti.',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    disclaimer: {
      title: 'Pour réfléchir',
      paragraphs: [
        'Kylver ne prédit rien. Ses méthodes et ses pistes sont des façons contemporaines de réfléchir, et ses textes n’analysent jamais votre question.',
        'L’application ne remplace pas un avis médical, psychologique, juridique ou financier.',
      ],
    },
    privacy: {
      title: 'Votre vie privée',
      paragraphs: [
        'Vos questions et votre journal restent sur ce téléphone. Kylver n’a ni compte, ni serveur, ni publicité, ni mesure d’audience. Seuls les achats passent par le réseau, via votre boutique d’applications.',
        'Votre journal est aussi exclu de la sauvegarde cloud du téléphone. Il n’en sort que si vous l’exportez ou le partagez : pensez à le sauvegarder de temps en temps.',
      ],
    },
    authorship: {
      title: 'Qui a écrit les textes',
      paragraphs: [
        'Les textes ont été rédigés à l’avance par un modèle de langage (une IA) et sont fournis avec l’application. Aucune IA ne lit ce que vous écrivez.',
        'Ils n’ont pas été relus par des spécialistes des runes ou de la traduction, et peuvent contenir des erreurs.',
      ],
    },
  },
  licences: {
    title: 'Licences',
    summary: 'Polices et icônes',
    introduction:
      'Les polices et les icônes de Kylver sont librement partagées, sous les licences suivantes.',
    readText: 'Lire la licence (en anglais)',
  },
};
