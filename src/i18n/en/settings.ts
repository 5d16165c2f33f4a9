export const settings = {
  title: 'Settings',
  more: {
    groups: { journal: 'Look back', learning: 'Learn', app: 'Your app' },
    plans: 'Plans and status',
    links: {
      history: { title: 'History', summary: 'Your practice, day by day' },
      insights: { title: 'Insights', summary: 'Your journal in figures' },
      tags: { title: 'Tags', summary: 'Keep your subjects in order' },
      comparisons: { title: 'Comparisons', summary: 'Two readings side by side' },
      review: { title: 'Review', summary: 'Learn names and themes by heart' },
      practices: { title: 'Guided practices', summary: 'Go deeper, one step at a time' },
      settings: { title: 'Settings', summary: 'Language, theme and reminder' },
      backup: { title: 'Backup', summary: 'Export or import your journal' },
      about: { title: 'About', summary: 'What Kylver is, and your privacy' },
    },
  },
  sections: { appearance: 'Appearance', practice: 'Your practice', journal: 'Your journal' },
  language: { title: 'Language', system: 'System', en: 'English', fr: 'Français' },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  reversals: { title: 'Reversed runes', summary: 'In new draws and daily runes' },
  haptics: { title: 'Haptics', summary: 'A light tap as a stone lands' },
  erase: {
    title: 'Erase my journal',
    summary: 'Remove all you wrote from this phone',
    question: 'Erase your whole journal?',
    message:
      'Every reading, note, tag and comparison will be removed from this phone, with your history, review list and practices. Your settings and your plan stay.',
    exportFirst: 'Export a backup first',
    confirm: 'Erase everything',
    done: 'Your journal has been erased.',
    failed: 'Erasing your journal did not finish.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    disclaimer: {
      title: 'For reflection',
      paragraphs: [
        'Kylver predicts nothing. Its spreads and prompts are contemporary ways to think something over, and its texts never analyse your question.',
        'It is no substitute for medical, psychological, legal or financial advice.',
      ],
    },
    privacy: {
      title: 'Your privacy',
      paragraphs: [
        'Your questions and your journal stay on this phone. Kylver has no account, no server, no advertising and no analytics. Only purchases use the network, through your app store.',
        'Your journal is also left out of your phone’s cloud backup. It leaves only when you export or share it, so export a backup now and then.',
      ],
    },
    authorship: {
      title: 'Who wrote the texts',
      paragraphs: [
        'The texts were written in advance by a language model (an AI) and come with the app. No AI reads what you write.',
        'No runologist or translator has reviewed them, and they may contain errors.',
      ],
    },
  },
  licences: {
    title: 'Licences',
    summary: 'Typefaces and icons',
    introduction:
      'Kylver’s typefaces and icons are freely shared by their authors, under these licences.',
    readText: 'Read the licence',
  },
};
