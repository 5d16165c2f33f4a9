export const practice = {
  stepRune: 'Step {{stepNumber}} · {{name}}',
  list: {
    overline: 'Seven steps, at your own pace',
    title: 'Guided',
    emphasis: 'practices.',
    introduction:
      'Each step brings a rune, something to try and a question to answer. Stop whenever you like: your place is kept.',
    modernNote: 'These practices are contemporary methods of reflection, not historical ones.',
  },
  status: { notStarted: 'Not started', completed: 'Completed' },
  locked: {
    title: 'Guided practices come with Premium',
    message: 'Each rune’s own exercises are always free.',
  },
  lapsed: {
    continueTitle: 'The next steps need Premium',
    restartTitle: 'Starting again needs Premium',
    message: 'Everything you wrote stays yours. You can still read it, edit it or delete it.',
  },
  overview: { overline: 'Guided practice', steps: 'The seven steps', begin: 'Begin' },
  step: {
    instruction: 'Try this',
    previous: 'Previous',
    next: 'Next step',
    finish: 'Finish',
  },
  answers: {
    title: 'Your answers',
    label: 'Your answer to step {{stepNumber}}',
    placeholder: 'Write as much or as little as you like…',
    empty: { title: 'No answers yet', message: 'What you write at each step gathers here.' },
    backToStep: 'Back to step {{stepNumber}}',
  },
  restart: {
    button: 'Start again',
    title: 'Start this practice again?',
    message: 'Your answers will be erased and you will return to the first step.',
    confirm: 'Erase and restart',
  },
  delete: {
    button: 'Delete my answers',
    title: 'Delete your answers?',
    message: 'Your answers and your progress in this practice will be deleted.',
    done: 'Your answers were deleted.',
    failed: 'Your answers could not be deleted.',
  },
};
