export const tags = {
  title: 'Tags',
  tagCount_one: '{{count, number}} tag',
  tagCount_other: '{{count, number}} tags',
  overline: 'In your journal',
  introduction:
    'Tap a tag to open its readings. To merge two tags, give one the name of the other.',
  empty: {
    title: 'No tags yet',
    message: 'Open a reading and add a tag under its reflection. Your tags will gather here.',
    action: 'Open the journal',
  },
  rename: {
    open: 'Rename the tag {{tag}}',
    title: 'Rename tag',
    input: 'New name',
    submit: 'Rename',
    emptyName: 'Give the tag a name.',
    leave: 'The name you typed has not been saved.',
    done: 'Tag renamed.',
  },
  merge: {
    suggestions: 'Or merge it into',
    suggestion: 'Merge into {{tag}}',
    noticeTitle: 'You already have “{{tag}}”',
    noticeMessage: 'The two tags will become one.',
    title: 'Merge these tags?',
    message_one: 'The reading tagged “{{tag}}” will be tagged “{{targetTag}}” instead.',
    message_other:
      'The {{count, number}} readings tagged “{{tag}}” will be tagged “{{targetTag}}” instead.',
    submit: 'Merge the tags',
    confirm: 'Merge',
    done: 'Tags merged.',
  },
  remove: {
    title: 'Remove “{{tag}}”?',
    message_one: 'The tag will be taken off one reading, which stays in your journal.',
    message_other:
      'The tag will be taken off {{count, number}} readings, which stay in your journal.',
    confirm: 'Remove',
    done: 'Tag removed.',
    failed: 'The tag could not be removed.',
  },
};
