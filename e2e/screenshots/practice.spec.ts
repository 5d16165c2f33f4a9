import { getPractice } from '@/content/practiceCatalog';
import type { PracticeId } from '@/domain/practice';

import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

function selectPractice(app: PreviewApp, practiceId: PracticeId) {
  return app.pressButton(getPractice(practiceId).names[app.language]);
}

test('Guided practices with Premium @main', async ({ app, t, capture }) => {
  await app.open('/practices', { switches: ['billingLifetime'] });
  await capture('practice-list');

  await selectPractice(app, 'rune-study');
  await capture('practice-overview');
  await app.pressButton(t('common.back'));

  await selectPractice(app, 'season-review');
  await capture('practice-step');
  await app.pressButton(t('practice.step.previous'));
  await capture('practice-step-full', { isFullHeight: true });
  await app.pressButton(t('practice.answers.title'));
  await capture('practice-answers-so-far');
});

test('A completed practice, started again', async ({ app, t, capture }) => {
  await app.open('/practices/decision-making', { switches: ['billingLifetime'] });
  await capture('practice-completed');
  await app.pressButton(t('practice.restart.button'));
  await capture('practice-restart-dialog');
  await app.pressButton(t('practice.restart.confirm'));
  await app.pressButton(t('practice.answers.title'));
  await capture('practice-no-answers');

  await app.pressButton(t('practice.answers.backToStep', { stepNumber: 1 }));
  await app.turnOnSwitch('writeFailure');
  await app.enterText(t('practice.answers.label', { stepNumber: 1 }), 'Lyon, Lille…');
  await app.pressButton(t('practice.step.next'));
  await app.getControl('button', t('common.retry')).scrollIntoViewIfNeeded();
  await capture('practice-write-failure');
});

test('Guided practices without Premium', async ({ app, t, capture }) => {
  await app.open('/practices');
  await capture('practice-list-locked');
  await selectPractice(app, 'rune-study');
  await capture('practice-overview-locked');
  await app.pressButton(t('common.back'));

  await selectPractice(app, 'season-review');
  await capture('practice-lapsed');
  await app.pressButton(t('practice.delete.button'));
  await capture('practice-delete-dialog');
});

test('Guided practices while they load and after a failure', async ({ app, t, capture }) => {
  await app.open('/more');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('practice.list.title'));
  await capture('practice-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('practice-loading', { isLoading: true });
});
