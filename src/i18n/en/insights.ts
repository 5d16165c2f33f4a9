export const insights = {
  title: 'Insights',
  number: '{{value, number}}',
  period: 'Period',
  periods: { thirtyDays: '30 days', year: 'A year', allTime: 'All time' },
  runes: {
    title: 'How often each rune came',
    stoneCount_one: '{{count, number}} stone',
    stoneCount_other: '{{count, number}} stones',
    legend: 'The larger the stone, the more often it came. Tap one to open its readings.',
  },
  smallSample: {
    title_one: 'Only one reading to count',
    title_other: 'Only {{count}} readings to count',
    message: 'With so few, some runes are bound to stand out and others to be missing.',
  },
  chance: {
    title: 'By chance alone',
    mean: 'Average per rune',
    usualRange: 'Usual range',
    range: '{{minUsualCount, number}} to {{maxUsualCount, number}}',
    explanation:
      'If these stones were all drawn at random, a rune would usually come up {{range}} times. Among 24 runes, it is no surprise if one or two fall outside that range.',
    disclaimer: 'These are counts, not signs.',
  },
  chart: {
    titles: { day: 'Readings per day', month: 'Readings per month' },
    value: '{{date}}: {{readings}}',
    total: 'Total',
  },
  topTags: 'Most used tags',
  noTags: 'None of these readings has a tag.',
  topSpreads: 'Most used spreads',
  emptyJournal: {
    title: 'Nothing to count yet',
    message: 'Once you save a cast, you will see here which runes came up, and how often.',
  },
  emptyPeriod: {
    title: 'No readings in this period',
    message: 'Your journal has readings from other dates.',
    action: 'Show all time',
  },
};
