import { screen } from '@testing-library/react-native';

import {
  ESCAPED_TEXT_WITH_MARKUP,
  getSharedPdf,
  getSharedPdfText,
  TEXT_WITH_MARKUP,
} from '@tests/support/sharedPdf';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertFollowUp, insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const SHARE_BUTTON = 'Share these readings as a PDF';

const READINGS = [
  { id: 'reading-2', question: 'Question 2', localDate: '2026-12-20' },
  { id: 'reading-3', question: 'Question 3', localDate: '2027-01-08', tags: ['work'] },
  { id: 'reading-1', question: 'Question 1', localDate: '2026-03-01', tags: ['work'] },
];

const HUNDRED_READINGS = Array(100).fill({ localDate: '2027-01-08' });

async function openJournal(readings, path = '/journal') {
  const device = await createTestDevice();
  for (const reading of readings) await insertReading(device.executor, reading);
  await launchApp(device, path);
  return device;
}

async function shareJournal(readings, path?) {
  const device = await openJournal(readings, path);
  await pressButton(SHARE_BUTTON);
  return device;
}

function listPrintedQuestions(device) {
  return getSharedPdfText(device).match(/Question \d/g);
}

describe('the PDF of the journal', () => {
  it('has the readings oldest first', async () => {
    const device = await shareJournal(READINGS);

    expect(listPrintedQuestions(device)).toEqual(['Question 1', 'Question 2', 'Question 3']);
  });

  it('has only the readings that match the filter', async () => {
    const device = await shareJournal(READINGS, '/readings?tag=work');

    expect(listPrintedQuestions(device)).toEqual(['Question 1', 'Question 3']);
  });

  it('omits the unfinished cast', async () => {
    const device = await shareJournal([
      { question: 'Question 1' },
      { question: 'Question 2', status: 'in_progress' },
    ]);

    expect(listPrintedQuestions(device)).toEqual(['Question 1']);
  });

  it('prints a follow-up under its own reading only', async () => {
    const device = await openJournal(READINGS);
    await insertFollowUp(device.executor, 'reading-2');

    await pressButton(SHARE_BUTTON);

    expect(getSharedPdfText(device).match(/Question \d|My follow-ups/g)).toEqual([
      'Question 1',
      'Question 2',
      'My follow-ups',
      'Question 3',
    ]);
  });

  it('has the dates of its first and last readings in its file name', async () => {
    const device = await shareJournal(READINGS);

    expect(getSharedPdf(device).fileName).toBe('kylver-journal-2026-03-01_2027-01-08.pdf');
  });
});

describe('the title page', () => {
  it('has only the dates and the count of the readings when there is no filter', async () => {
    const device = await shareJournal(READINGS);

    expect(getSharedPdfText(device)).toMatch(
      /^Kylver Rune journal March 1, 2026 – January 8, 2027 3 readings March 1, 2026 ·/,
    );
  });

  it('has one date when the readings are of one day', async () => {
    const device = await shareJournal([{ localDate: '2027-01-08' }]);

    expect(getSharedPdfText(device)).toContain('Rune journal January 8, 2027 1 reading');
  });

  it.each([
    ['Tag', 'work', 'readings Tag work'],
    ['Spread', 'Three stones', 'readings Spread Three stones'],
    ['Rune', 'Jera', 'readings Rune Jera'],
  ])('names the %s filter', async (chipName, optionName, expectedText) => {
    const device = await openJournal(READINGS);
    await pressButton(chipName);
    await pressControl('radio', new RegExp(`^${optionName}`));

    await pressButton(SHARE_BUTTON);

    expect(getSharedPdfText(device)).toContain(expectedText);
  });

  it('names the date filter', async () => {
    const device = await openJournal(READINGS);
    await pressButton('Dates');
    await pressButton('2026');

    await pressButton(SHARE_BUTTON);

    expect(getSharedPdfText(device)).toContain('Dates January 1, 2026 – December 31, 2026');
  });

  it('prints markup in the search query as typed', async () => {
    const device = await openJournal([{ reflection: TEXT_WITH_MARKUP }]);
    await enterText('Search your journal', TEXT_WITH_MARKUP);

    await pressButton(SHARE_BUTTON);

    expect(getSharedPdfText(device)).toContain(`Search ${ESCAPED_TEXT_WITH_MARKUP}`);
  });

  it('prints markup in the tag filter as typed', async () => {
    const device = await shareJournal([{ tags: ['<script>'] }], '/readings?tag=%3Cscript%3E');

    expect(getSharedPdfText(device)).toContain('Tag &lt;script&gt;');
  });
});

describe('sharing the journal', () => {
  it('accepts 100 readings', async () => {
    const device = await shareJournal(HUNDRED_READINGS);

    expect(getSharedPdf(device).html.match(/<article/g)).toHaveLength(100);
  });

  it('does not print 101 readings', async () => {
    const device = await shareJournal([...HUNDRED_READINGS, { localDate: '2026-03-01' }]);

    expect(device.services.pdfService.sharePdf).not.toHaveBeenCalled();
  });

  it('suggests a narrower date range for 101 readings', async () => {
    await shareJournal([...HUNDRED_READINGS, { localDate: '2026-03-01' }]);

    expect(screen.getByText(/up to 100 readings. Choose a shorter period/)).toBeOnTheScreen();
  });

  it('applies the limit to the matching readings only', async () => {
    const device = await shareJournal([...HUNDRED_READINGS, ...READINGS], '/readings?tag=work');

    expect(getSharedPdfText(device)).toContain('2027 2 readings');
  });

  it('shows a message instead when no reading matches', async () => {
    const device = await shareJournal(READINGS, '/readings?spreadId=cross');

    expect(screen.getByText('There are no readings to share.')).toBeOnTheScreen();
    expect(device.services.pdfService.sharePdf).not.toHaveBeenCalled();
  });
});
