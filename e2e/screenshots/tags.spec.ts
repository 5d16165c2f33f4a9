import { test } from '../support/fixtures';

const SAMPLE_TAGS = {
  en: { tag: 'home', targetTag: 'family' },
  fr: { tag: 'maison', targetTag: 'famille' },
};

test('Tags @main', async ({ app, t, language, capture }) => {
  const { tag, targetTag } = SAMPLE_TAGS[language];
  await app.open('/tags');
  await capture('tags');
  await app.pressButton(t('reading.tags.remove', { tag }));
  await capture('tags-remove-dialog');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('tags.rename.open', { tag }));
  await capture('tags-rename');
  await app.pressButton(t('tags.merge.suggestion', { tag: targetTag }));
  await capture('tags-merge');
  await app.pressButton(t('tags.merge.submit'));
  await capture('tags-merge-dialog');
  await app.pressButton(t('common.cancel'));

  await app.enterText(t('tags.rename.input'), 'm'.repeat(34));
  await capture('tags-rename-too-long');
  await app.enterText(t('tags.rename.input'), 'm'.repeat(30));
  await app.pressButton(t('tags.rename.submit'));
  await app.expectText(t('tags.rename.done'));
  await capture('tags-renamed');
});

test('Tags without any tag', async ({ app, capture }) => {
  await app.open('/tags', { journal: 0 });
  await capture('tags-empty');
});

test('Tags while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/more');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('tags.title'));
  await capture('tags-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('tags-loading', { isLoading: true });
});
