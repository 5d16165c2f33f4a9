import { test } from '../support/fixtures';

test('Library @main', async ({ app, t, capture }) => {
  await app.open('/library');
  await capture('library');
  await app.enterText(t('library.search'), 'jo');
  await capture('library-search');
  await app.enterText(t('library.search'), 'zzz');
  await capture('library-no-match');
});

test('Rune Detail @main', async ({ app, t, capture }) => {
  await app.open('/runes/ansuz');
  await capture('rune');
  await app.pressButton(t('library.rune.sources'));
  await capture('rune-full', { isFullHeight: true });
  await app.pressButton(t('journal.rune.open'));
  await capture('rune-journal');
  await app.selectOption(t('journal.rune.lists.dailyNotes'));
  await capture('rune-journal-daily-notes');
});

test('a rune without a reversed side or readings', async ({ app, t, capture }) => {
  await app.open('/runes/sowilo', { journal: 0 });
  await capture('rune-not-reversible-full', { isFullHeight: true });
  await app.pressButton(t('journal.rune.open'));
  await capture('rune-journal-empty');
});

test('About the runes', async ({ app, capture }) => {
  await app.open('/about-runes', { journal: 0 });
  await capture('about-runes-full', { isFullHeight: true });
});
