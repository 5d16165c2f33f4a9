import type { insights as englishMessages } from '../en/insights';

export const insights: typeof englishMessages = {
  title: 'Statistiques',
  number: '{{value, number}}',
  period: 'Période',
  periods: { thirtyDays: '30 jours', year: 'Un an', allTime: 'Tout' },
  runes: {
    title: 'La fréquence des runes',
    stoneCount_one: '{{count, number}} pierre',
    stoneCount_other: '{{count, number}} pierres',
    legend:
      'Plus une pierre est grande, plus elle est sortie souvent. Touchez-la pour voir ses tirages.',
  },
  smallSample: {
    title_one: 'Un seul tirage à compter',
    title_other: 'Seulement {{count}} tirages à compter',
    message:
      'Avec si peu de tirages, il est normal que des runes ressortent et que d’autres manquent.',
  },
  chance: {
    title: 'Par le seul hasard',
    mean: 'Moyenne par rune',
    usualRange: 'Plage habituelle',
    range: '{{minUsualCount, number}} à {{maxUsualCount, number}}',
    explanation:
      'Si toutes ces pierres étaient tirées au hasard, une rune sortirait en général de {{range}} fois. Sur 24 runes, rien d’étonnant à ce qu’une ou deux s’écartent de cette plage.',
    disclaimer: 'Des nombres, pas des signes.',
  },
  chart: {
    titles: { day: 'Tirages par jour', month: 'Tirages par mois' },
    value: '{{date}} : {{readings}}',
    total: 'Total',
  },
  topTags: 'Étiquettes les plus utilisées',
  noTags: 'Aucun de ces tirages ne porte d’étiquette.',
  topSpreads: 'Méthodes les plus utilisées',
  emptyJournal: {
    title: 'Rien à compter pour l’instant',
    message:
      'Dès votre premier tirage, vous verrez ici quelles runes sont sorties, et combien de fois.',
  },
  emptyPeriod: {
    title: 'Aucun tirage sur cette période',
    message: 'Votre journal en contient à d’autres dates.',
    action: 'Tout afficher',
  },
};
