import { buildBackup } from '@tests/support/backupBuilders';
import { parseBackupWith } from '@tests/support/backupParsing';
import { buildFollowUp, buildReading, buildReadings } from '@tests/support/builders';

import { parseBackupFile } from './parseBackupFile';

const READING = buildReading({ question: 'Où est le cœur 🌱' });
const BACKUP = buildBackup({ readings: [READING] });
const BACKUP_TEXT = JSON.stringify(BACKUP, null, 2);

function parseText(text) {
  return parseBackupFile(Buffer.from(text), 'UTC');
}

function reverseKeyOrder(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

describe('equivalent files', () => {
  it.each([
    ['no whitespace', JSON.stringify(BACKUP)],
    ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
    ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
    ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['surrounding blank lines', `\n\n${BACKUP_TEXT}\n\n`],
    ['Unicode escapes', BACKUP_TEXT.replace('ù', '\\u00f9').replace('🌱', '\\ud83c\\udf31')],
    [
      'another key order',
      JSON.stringify(reverseKeyOrder({ ...BACKUP, readings: [reverseKeyOrder(READING)] })),
    ],
    ['an unknown top-level key', JSON.stringify({ ...BACKUP, entitlement: { premium: true } })],
    [
      'an unknown key in a record',
      JSON.stringify({ ...BACKUP, readings: [{ ...READING, mood: 3 }] }),
    ],
    [
      'an unknown setting',
      JSON.stringify({ ...BACKUP, settings: { ...BACKUP.settings, premium: true } }),
    ],
  ])('accepts %s', (_description, text) => {
    expect(parseText(text)).toEqual({ kind: 'valid', backup: BACKUP });
  });
});

describe('unreadable files', () => {
  it.each([
    ['no bytes', ''],
    ['only whitespace', ' \r\n'],
    ['only a byte order mark', '\ufeff'],
  ])('reports %s as empty', (_description, text) => {
    expect(parseText(text)).toEqual({ kind: 'empty' });
  });

  it.each([
    ['Latin-1', Buffer.from(BACKUP_TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
    ['a PNG image', Buffer.from('89504e470d0a1a0a', 'hex')],
  ])('reports %s as notUtf8', (_description, bytes) => {
    expect(parseBackupFile(bytes, 'UTC')).toEqual({ kind: 'notUtf8' });
  });

  it('reports a truncation at any byte, also inside a character, as malformedJson', () => {
    const bytes = Buffer.from(BACKUP_TEXT);
    const errorKinds = new Set();

    for (let byteCount = 1; byteCount < bytes.length; byteCount += 1) {
      errorKinds.add(parseBackupFile(bytes.subarray(0, byteCount), 'UTC').kind);
    }

    expect([...errorKinds]).toEqual(['malformedJson']);
  });

  it('reports a trailing comma as malformedJson', () => {
    expect(parseText('{"version": 1, "readings": [],}')).toEqual({ kind: 'malformedJson' });
  });

  it.each([
    ['CSV', 'date,rune\n2027-01-09,fehu\n'],
    ['a JSON array', '[]'],
    ['JSON null', 'null'],
    ['an object without version', '{"readings": []}'],
    ['a versioned object without readings', '{"version": 3, "entries": []}'],
  ])('reports %s as foreign', (_description, text) => {
    expect(parseText(text)).toEqual({ kind: 'foreign' });
  });
});

describe('version', () => {
  it('reports a newer version without validating its records', () => {
    const result = parseBackupWith({ version: 2, readings: [{ layout: 'wheel' }] });

    expect(result).toEqual({ kind: 'newerVersion', version: 2 });
  });

  it.each([0, '1', null])('reports version %p as an invalid field', (version) => {
    expect(parseBackupWith({ version })).toEqual({ kind: 'invalidField', field: 'version' });
  });
});

describe('error location', () => {
  it('names the one invalid record among 500', () => {
    const readings = buildReadings(500);
    readings[316].stones[2].runeId = 'wyrd';

    expect(parseBackupWith({ readings })).toEqual({
      kind: 'invalidRecord',
      collection: 'readings',
      index: 316,
      field: 'stones[2].runeId',
    });
  });

  it('has a null field for a record that is not an object', () => {
    expect(parseBackupWith({ runeNotes: [null] })).toEqual({
      kind: 'invalidRecord',
      collection: 'runeNotes',
      index: 0,
      field: null,
    });
  });

  it('reports an integrity error when each record is valid on its own', () => {
    const result = parseBackupWith({ followUps: [buildFollowUp('deleted')] });

    expect(result).toMatchObject({ kind: 'missingReference', collection: 'followUps' });
  });
});
