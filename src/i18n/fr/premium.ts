import type { premium as englishMessages } from '../en/premium';

export const premium: typeof englishMessages = {
  name: 'Premium',
  lockedSpread: '« {{name}} » est une méthode Premium',
  journalPromise: 'Votre journal reste à vous, avec ou sans Premium.',
  connecting: 'Connexion à la boutique…',
  restore: 'Restaurer les achats',
  purchased: 'Bienvenue dans Premium.',
  restored: 'Votre formule Premium est restaurée.',
  status: {
    free: 'Formule gratuite',
    active: 'Premium jusqu’au {{date}}',
    gracePeriod: 'Premium jusqu’au {{date}}',
    expired: 'Premium a expiré le {{date}}',
    revoked: 'Premium a expiré',
    lifetime: 'Premium à vie',
  },
  freeStatus: 'Vous avez la formule gratuite',
  benefits: {
    draws: 'Tirages numériques sans limite',
    spreads: 'Cinq méthodes de plus',
    practices: 'Trois pratiques guidées',
    compare: 'Comparaison de deux tirages',
  },
  plansLabel: 'Formules',
  currentPlan: 'Votre formule actuelle',
  plans: {
    annual: {
      name: 'Annuelle',
      period: 'Renouvelée chaque année',
      terms: '{{price}} par an. Renouvellement automatique, résiliable dans la boutique.',
    },
    monthly: {
      name: 'Mensuelle',
      period: 'Renouvelée chaque mois',
      terms: '{{price}} par mois. Renouvellement automatique, résiliable dans la boutique.',
    },
    lifetime: {
      name: 'À vie',
      period: 'Un seul paiement',
      terms: '{{price}}, une seule fois. Si vous avez un abonnement, résiliez-le dans la boutique.',
    },
  },
  gracePeriod: {
    title: 'Renouvellement à confirmer',
    message: 'Premium reste accessible quelques jours, le temps de joindre la boutique.',
  },
  lifetime: {
    title: 'Merci',
    message: 'Tout Kylver est à vous, pour de bon. Il n’y a rien à renouveler.',
  },
  unreachable: {
    title: 'La boutique est injoignable',
    message: 'Vérifiez votre connexion. La formule affichée est la dernière connue.',
  },
  noPlans: {
    title: 'Aucune formule proposée pour le moment',
    message: 'Votre formule actuelle ne change pas. Réessayez un peu plus tard.',
  },
  failures: {
    unavailable: {
      title: 'La boutique n’a pas répondu',
      message: 'Vérifiez votre connexion, puis réessayez.',
    },
    purchaseFailed: {
      title: 'L’achat n’a pas abouti',
      message: 'Votre formule n’a pas changé. Vérifiez votre moyen de paiement, puis réessayez.',
    },
    restoreFailed: {
      title: 'La restauration n’a pas abouti',
      message: 'Votre formule n’a pas changé. Réessayez dans un instant.',
    },
    purchasePending: {
      title: 'L’achat reste à confirmer',
      message: 'Premium s’ouvrira dès que la boutique l’aura validé.',
    },
    nothingToRestore: {
      title: 'Rien à restaurer',
      message: 'Ce compte n’a aucune formule Premium en cours.',
    },
  },
};
