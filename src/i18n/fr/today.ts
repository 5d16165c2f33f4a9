import type { today as englishMessages } from '../en/today';

export const today: typeof englishMessages = {
  dailyRune: 'Rune du jour',
  draws: 'Tirages : {{remainingDrawsText}}',
  openRune: 'Voir la rune',
  greetings: {
    morning: { title: 'Belle', emphasis: 'matinée.' },
    afternoon: { title: 'Bel', emphasis: 'après-midi.' },
    evening: { title: 'Belle', emphasis: 'soirée.' },
  },
  note: { label: 'Note du jour', placeholder: 'Un mot sur la journée…' },
};
