import { buildPracticeProgress } from '@tests/support/backupBuilders';

import {
  completeCurrentStep,
  getStepAnswer,
  isAnswerEditable,
  setStepAnswer,
} from './practiceProgress';

describe('completeCurrentStep', () => {
  it('moves to the next step', () => {
    const progress = buildPracticeProgress({ currentStep: 5 });

    expect(completeCurrentStep(progress)).toMatchObject({ currentStep: 6, completed: false });
  });

  it('completes the practice at its last step', () => {
    const progress = buildPracticeProgress({ currentStep: 6 });

    expect(completeCurrentStep(progress)).toMatchObject({ currentStep: 6, completed: true });
  });
});

describe('setStepAnswer', () => {
  it('pads skipped steps with empty strings', () => {
    const progress = buildPracticeProgress({ stepAnswers: ['first'] });

    expect(setStepAnswer(progress, 3, 'fourth').stepAnswers).toEqual(['first', '', '', 'fourth']);
  });

  it('clears one step for a null answer', () => {
    const progress = buildPracticeProgress({ stepAnswers: ['first', 'second'] });

    expect(setStepAnswer(progress, 0, null).stepAnswers).toEqual(['', 'second']);
  });
});

describe('getStepAnswer', () => {
  it.each([
    [0, null],
    [1, 'second'],
    [2, null],
  ])('for stepIndex %i is %p', (stepIndex, expectedAnswer) => {
    const progress = buildPracticeProgress({ stepAnswers: ['', 'second'] });

    expect(getStepAnswer(progress, stepIndex)).toBe(expectedAnswer);
  });
});

describe('isAnswerEditable', () => {
  it.each([
    ['a completed step without an answer', { currentStep: 2, stepAnswers: [] }, true],
    ['the current step with an answer', { currentStep: 1, stepAnswers: ['', 'second'] }, true],
    ['the current step without an answer', { currentStep: 1, stepAnswers: [] }, false],
    ['a later step', { currentStep: 0, stepAnswers: [] }, false],
    ['any step of a completed practice', { currentStep: 0, completed: true }, true],
  ])('for %s (%j) is %s', (_description, overrides, expected) => {
    expect(isAnswerEditable(buildPracticeProgress(overrides), 1)).toBe(expected);
  });
});
