import { createAutosaveQueue } from './autosaveQueue';

let queue;

beforeEach(() => {
  jest.useFakeTimers();
  queue = createAutosaveQueue();
});

describe('the autosave queue', () => {
  it('saves only the last text of a debounce interval', async () => {
    const savedTexts = [];
    for (const text of ['a', 'ab', 'abc'])
      queue.scheduleSave('field', text, async () => savedTexts.push(text));

    await jest.runAllTimersAsync();

    expect(savedTexts).toEqual(['abc']);
  });

  it('keeps the text of a failed save', async () => {
    queue.scheduleSave('field', 'abc', () => Promise.reject(new Error('injected failure')));

    await queue.flushSave('field');

    expect(queue.store.getState().get('field')).toMatchObject({ text: 'abc', hasFailed: true });
  });

  it('keeps text that is typed while an earlier save is in flight', async () => {
    queue.scheduleSave('field', 'a', async () => undefined);
    const flush = queue.flushSave('field');

    queue.scheduleSave('field', 'ab', async () => undefined);
    await flush;

    expect(queue.store.getState().get('field')).toMatchObject({ text: 'ab' });
  });

  it('reports a failure among several flushed saves', async () => {
    queue.scheduleSave('first', 'a', async () => undefined);
    queue.scheduleSave('second', 'b', () => Promise.reject(new Error('injected failure')));

    expect(await queue.flushAllSaves()).toBe(false);
  });

  it('never runs a cancelled save', async () => {
    const save = jest.fn();
    queue.scheduleSave('field', 'abc', save);

    queue.cancelAllSaves();
    await jest.runAllTimersAsync();

    expect(save).not.toHaveBeenCalled();
  });
});
