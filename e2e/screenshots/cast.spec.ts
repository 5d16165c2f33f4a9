import { SPREADS } from '@/content/spreadCatalog';

import { drawStones, selectSpread } from '../support/castFlow';
import { expect, test } from '../support/fixtures';

const QUESTIONS = {
  en: 'What am I overlooking as I change teams?',
  fr: 'Qu’est-ce qui m’échappe dans ce changement d’équipe ?',
};

test('digital cast @main', async ({ app, t, language, capture }) => {
  await app.open('/cast');
  await capture('cast-spreads');
  await selectSpread(app, 'three-stones');
  await capture('cast-question');
  await app.enterText(t('cast.question.label'), QUESTIONS[language]);
  await app.pressButton(t('common.continue'));
  await capture('cast-mode');
  await app.pressButton(t('cast.mode.digital.title'));
  await capture('cast-draw-start');
  await drawStones(app, t, [0]);
  await app.expectText(SPREADS[1].positions[1].meaning[language]);
  await capture('cast-draw');
  await drawStones(app, t, [1, 2]);
  await app.pressButton(t('cast.showResults'));
  await capture('cast-results');
  await app.pressButton(t('cast.results.save'));
  await app.expectText(t('reading.reflection.title'));
  await capture('reading-just-saved');
});

test('physical cast @main', async ({ app, t, capture }) => {
  await app.open('/cast', { journal: 0 });
  await selectSpread(app, 'three-stones');
  await app.pressButton(t('cast.question.skip'));
  await app.pressButton(t('cast.mode.physical.title'));
  await app.selectOption('Ansuz');
  await app.pressButton(t('cast.physical.next'));
  await app.selectOption('Ansuz');
  await capture('cast-physical-duplicate');
  await app.selectOption('Laguz');
  await app.selectOption(t('runes.orientations.reversed'));
  await capture('cast-physical');
  await app.selectOption('Ansuz');
  await capture('cast-physical-swap');
  await app.pressButton(t('cast.physical.swap'));
  await app.pressButton(t('cast.physical.next'));
  await app.selectOption('Jera');
  await app.pressButton(t('cast.showResults'));
  await capture('cast-physical-results');
});

test('unfinished cast', async ({ app, t, language, capture }) => {
  await app.open('/cast');
  await selectSpread(app, 'three-stones');
  await app.enterText(t('cast.question.label'), `${QUESTIONS[language]} `.repeat(20).slice(0, 512));
  await capture('cast-question-too-long');
  await app.pressButton(t('common.close'));
  await capture('cast-leave-dialog');
  await app.pressButton(t('common.leave.confirm'));
  await selectSpread(app, 'single');
  await capture('cast-conflict-dialog');
  await app.pressButton(t('common.cancel'));
  await app.selectTab(t('startup.tabs.today'));
  await capture('today-unfinished-cast');
  await app.pressButton(t('cast.unfinished.resume'));
  await app.pressButton(t('cast.discard.button'));
  await capture('cast-discard-dialog');
});

test('failed write and daily limit', async ({ app, t, capture }) => {
  await app.open('/cast', { journal: 0 });
  for (let castCount = 0; castCount < 3; castCount += 1) {
    await selectSpread(app, 'single');
    await app.pressButton(t('cast.question.skip'));
    await app.pressButton(t('cast.mode.digital.title'));
    await drawStones(app, t, [0]);
    await app.pressButton(t('cast.showResults'));
    await app.pressButton(t('cast.results.save'));
    await app.pressButton(t('common.back'));
  }
  await selectSpread(app, 'single');
  await app.pressButton(t('cast.question.skip'));
  await app.pressButton(t('cast.mode.digital.title'));
  await capture('cast-limit-reached');
  await app.pressButton(t('common.notNow'));
  await app.turnOnSwitch('writeFailure');
  await app.pressButton(t('cast.mode.physical.title'));
  await capture('cast-write-failure');
});

test('cast flow without a draft', async ({ app, capture }) => {
  await app.open('/casting', { journal: 0 });
  await capture('cast-no-draft');
});

for (const spread of SPREADS) {
  test(
    `spread ${spread.id}`,
    { tag: spread.id === 'nine-stones' ? '@main' : [] },
    async ({ app, t, capture }) => {
      await app.open('/cast', { journal: 0, switches: ['billingLifetime'] });
      await expect(app.page.getByRole('button', { name: t('common.locked') })).toHaveCount(0);
      await selectSpread(app, spread.id);
      await app.pressButton(t('cast.question.skip'));
      await app.pressButton(t('cast.mode.digital.title'));
      await drawStones(
        app,
        t,
        spread.positions.map(({ index }) => index),
      );
      await app.expectText(t('cast.draw.complete'));
      await capture(`spread-${spread.id}`);
    },
  );
}
