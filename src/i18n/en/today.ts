export const today = {
  dailyRune: 'Today’s rune',
  draws: 'Draws: {{remainingDrawsText}}',
  openRune: 'Open rune',
  greetings: {
    morning: { title: 'Good', emphasis: 'morning.' },
    afternoon: { title: 'Good', emphasis: 'afternoon.' },
    evening: { title: 'Good', emphasis: 'evening.' },
  },
  note: { label: 'Note on the day', placeholder: 'A line about the day…' },
};
