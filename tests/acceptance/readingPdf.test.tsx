import { screen } from '@testing-library/react-native';

import { saveRuneNote } from '@/db/runeNoteRepository';
import { buildStones, buildWriteContext } from '@tests/support/builders';
import {
  ESCAPED_TEXT_WITH_MARKUP,
  getSharedPdf,
  getSharedPdfBody,
  getSharedPdfText,
  TEXT_WITH_MARKUP,
} from '@tests/support/sharedPdf';
import { enterText, launchApp, pressButton } from '@tests/support/testApp';
import { insertFollowUp, insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const READING_ID = 'reading-1';
const SHARE_BUTTON = 'Share this reading as a PDF';

/** Opens a reading of Ansuz, Laguz reversed and Jera. `stoneNote` and `runeNote` are on Ansuz. */
async function openReading(
  { stoneNote = null, runeNote = null, followUp = null, ...overrides } = {},
  deviceOptions?,
) {
  const device = await createTestDevice(deviceOptions);
  const { executor } = device;
  const [ansuz, laguz, jera] = buildStones('ansuz', 'laguz', 'jera');
  const stones = [{ ...ansuz, note: stoneNote }, { ...laguz, reversed: true }, jera];
  await insertReading(executor, { id: READING_ID, localDate: '2027-01-02', stones, ...overrides });
  await saveRuneNote(executor, { runeId: 'ansuz', text: runeNote }, buildWriteContext());
  if (followUp !== null) {
    await insertFollowUp(executor, READING_ID, { text: followUp });
  }
  await launchApp(device, `/readings/${READING_ID}`);
  return device;
}

async function shareReading(fields?) {
  const device = await openReading(fields);
  await pressButton(SHARE_BUTTON);
  return device;
}

describe('the PDF of a reading', () => {
  it('starts with the date and its year, the spread and the question', async () => {
    const device = await shareReading({ question: 'What now?' });

    expect(getSharedPdfText(device)).toMatch(/^January 2, 2027 · Three stones What now\?/);
  });

  it('has the spread as its heading when there is no question', async () => {
    const device = await shareReading();

    expect(getSharedPdfText(device)).toMatch(/^January 2, 2027 Three stones Situation/);
  });

  it('captions each stone with its position and orientation', async () => {
    const device = await shareReading();

    expect(getSharedPdfText(device)).toContain(
      'Situation Ansuz Challenge Laguz reversed Next step Jera',
    );
  });

  it('draws the stones at the coordinates of the spread', async () => {
    const stones = buildStones('fehu', 'uruz', 'gebo', 'isa', 'jera');
    const device = await shareReading({ spreadId: 'cross', stones });

    expect(getSharedPdfBody(device).match(/left: \d+pt; top: \d+pt/g)).toEqual([
      'left: 88pt; top: 74pt',
      'left: 0pt; top: 74pt',
      'left: 88pt; top: 0pt',
      'left: 88pt; top: 148pt',
      'left: 176pt; top: 74pt',
    ]);
  });

  it('has the position, interpretation and prompt of a stone', async () => {
    const device = await shareReading({ stones: buildStones('perthro', 'laguz', 'jera') });

    expect(getSharedPdfText(device)).toMatch(
      /1 · Situation Perthro The first stone .+ The dice have .+ What do you hope is under the cup\?/,
    );
  });

  it('labels the interpretations as modern reflection', async () => {
    const device = await shareReading();

    expect(getSharedPdfText(device)).toContain('The stones Modern reflection');
  });

  it.each([
    ['My reflection Calm', { reflection: 'Calm' }],
    ['My tags work home', { tags: ['work', 'home'] }],
    ['My note Calm 2 · Challenge', { stoneNote: 'Calm' }],
    ['My meaning Calm 2 · Challenge', { runeNote: 'Calm' }],
    ['My follow-ups January 9, 2027 Calm', { followUp: 'Calm' }],
  ])('labels the text of the user: "%s"', async (expectedText, fields) => {
    const device = await shareReading(fields);

    expect(getSharedPdfText(device)).toContain(expectedText);
  });

  it('has no label for a field that is empty', async () => {
    const device = await shareReading();

    expect(getSharedPdfText(device)).not.toMatch(/My (reflection|tags|note|meaning|follow-ups)/);
  });

  it.each([
    ['question', TEXT_WITH_MARKUP],
    ['reflection', TEXT_WITH_MARKUP],
    ['tags', [TEXT_WITH_MARKUP]],
    ['stoneNote', TEXT_WITH_MARKUP],
    ['runeNote', TEXT_WITH_MARKUP],
    ['followUp', TEXT_WITH_MARKUP],
  ])('prints markup in %s as typed', async (fieldName, value) => {
    const device = await shareReading({ [fieldName]: value });

    expect(getSharedPdfText(device)).toContain(ESCAPED_TEXT_WITH_MARKUP);
    expect(getSharedPdf(device).html).not.toContain('<script');
  });

  it('is in the language of the app', async () => {
    const device = await openReading({ reflection: 'Calme' }, { settings: { language: 'fr' } });

    await pressButton('Partager ce tirage en PDF');

    expect(getSharedPdfText(device)).toMatch(
      /^2 janvier 2027 Trois pierres .+ Laguz renversée .+ Ma réflexion Calme/,
    );
  });

  it('has the page size of the device region, which is US, in either language', async () => {
    const device = await openReading({}, { settings: { language: 'fr' } });

    await pressButton('Partager ce tirage en PDF');

    expect(getSharedPdf(device).pageSize).toEqual({ width: 612, height: 792 });
  });

  it('has the date of the reading in its file name', async () => {
    const device = await shareReading();

    expect(getSharedPdf(device).fileName).toBe('kylver-reading-2027-01-02.pdf');
  });
});

describe('sharing a reading', () => {
  it('includes text whose save is still pending', async () => {
    const device = await openReading();
    await enterText('Your reflection', 'Just typed');

    await pressButton(SHARE_BUTTON);

    expect(getSharedPdfText(device)).toContain('My reflection Just typed');
  });

  it('fails without sharing when pending text cannot be saved', async () => {
    const device = await openReading();
    await enterText('Your reflection', 'Just typed');
    device.switches.add('writeFailure');

    await pressButton(SHARE_BUTTON);

    expect(screen.getByText('The PDF could not be made.')).toBeOnTheScreen();
    expect(device.services.pdfService.sharePdf).not.toHaveBeenCalled();
  });

  it('is busy while the document prints', async () => {
    const device = await openReading();
    device.services.pdfService.sharePdf.mockReturnValue(new Promise(() => undefined));

    await pressButton(SHARE_BUTTON);

    expect(screen.getByRole('button', { name: SHARE_BUTTON })).toBeBusy();
  });

  it('is no longer busy after the share sheet closes', async () => {
    await shareReading();

    expect(screen.getByRole('button', { name: SHARE_BUTTON })).not.toBeBusy();
  });

  it('reports no outcome after the share sheet closes', async () => {
    await shareReading();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('prints again on Retry after printing fails', async () => {
    const device = await openReading();
    device.services.pdfService.sharePdf.mockRejectedValueOnce(new Error('render failed'));
    await pressButton(SHARE_BUTTON);

    await pressButton('Retry');

    expect(device.services.pdfService.sharePdf).toHaveBeenCalledTimes(2);
  });
});
