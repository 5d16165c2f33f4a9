export const runes = {
  aetts: { aett1: 'First aett', aett2: 'Second aett', aett3: 'Third aett' },
  orientations: { upright: 'Upright', reversed: 'Reversed' },
  disclaimer:
    'These texts are a modern aid to reflection. They do not know your question, and they predict nothing.',
  emptyPosition: 'no stone yet',
  notReversible: 'By convention, {{name}} is not read reversed.',
  openHint: 'Opens this rune',
  pickerLabel: 'Runes',
  positionNumber: 'Position {{number}}',
  reversed: 'reversed',
  reversedName: '{{name}} reversed',
  stones_one: 'The stone',
  stones_other: 'The stones',
  tapToTurn: 'Tap to turn',
  usedName: '{{name}}, already in this cast',
};
