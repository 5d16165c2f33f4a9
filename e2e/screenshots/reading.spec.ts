import { test } from '../support/fixtures';

const LONG_SENTENCES = {
  en: 'How do I keep what matters from the old place while making room for the new one? ',
  fr: 'Comment garder l’essentiel de l’ancienne maison tout en faisant place à la nouvelle ? ',
};

test('Reading Detail @main', async ({ app, t, capture }) => {
  await app.open('/readings/sample-1');
  await capture('reading');
  await app.pressButton(t('reading.tags.open'));
  await capture('reading-add-tag');
});

test('a physical reading with a due revisit @main', async ({ app, t, capture }) => {
  await app.open('/readings/sample-3');
  await capture('reading-due-full', { isFullHeight: true });
  await app.pressButton(t('reading.revisit.due.move'));
  await capture('reading-revisit-sheet');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('reading.delete.button'));
  await capture('reading-delete-dialog');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('reading.edit.title'));
  await capture('reading-edit');
  await app.pressButton(t('cast.physical.correct'));
  await capture('reading-correct-stones');
});

test('a 500-character question and ten long tags @main', async ({ app, t, language, capture }) => {
  const sentence = LONG_SENTENCES[language];
  await app.open('/readings/sample-1');
  await app.pressButton(t('reading.edit.title'));
  await app.enterText(t('cast.question.label'), sentence.repeat(7).slice(0, 500));
  await capture('reading-edit-digital');
  await app.pressButton(t('common.done'));
  for (let tagNumber = 2; tagNumber <= 10; tagNumber += 1) {
    await app.pressButton(t('reading.tags.open'));
    await app.enterText(t('reading.tags.input'), `${tagNumber} ${sentence}`.slice(0, 30));
    await app.page.keyboard.press('Enter');
  }
  await app.pressButton(t('reading.tags.open'));
  await capture('reading-long-text-full', { isFullHeight: true });
  await app.pressButton(t('common.back'));
  await app.selectTab(t('startup.tabs.journal'));
  await capture('journal-long-text');
});

test('Reading Detail after a failed save', async ({ app, t, language, capture }) => {
  await app.open('/readings/sample-1');
  await app.turnOnSwitch('writeFailure');
  await app.enterText(t('reading.reflection.title'), LONG_SENTENCES[language]);
  await app.expectText(t('common.textSaveFailed'));
  await capture('reading-save-failed');
});

test('Reading Detail while it loads and after a failure', async ({ app, page, t, capture }) => {
  await app.open('/');
  const anniversaryRow = page.getByRole('button', { name: t('journal.age.years', { count: 1 }) });
  await anniversaryRow.waitFor();
  await app.turnOnSwitch('readFailure');
  await anniversaryRow.click();
  await capture('reading-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('reading-loading', { isLoading: true });
});
