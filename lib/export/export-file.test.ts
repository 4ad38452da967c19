import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { parseExportFile } from './export-file';

const FILE_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');

it.each([
  ['a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['Windows line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['timestamps in another offset', FILE_TEXT.replaceAll('T21:10:00.000Z', ' 22:40:00+01:30')],
  ['indentation', JSON.stringify(JSON.parse(FILE_TEXT), null, 2)],
])('reads a file that was saved again with %s', (_change, text) => {
  expect(parseExportFile(Buffer.from(text)).records).toEqual(JSON.parse(FILE_TEXT).records);
});

it.each([
  ['an empty file', 'empty', Buffer.from(' \n')],
  ['a CSV file', 'notAnExport', Buffer.from('date,slot\n2027-01-14,morning')],
  ['JSON from another app', 'notAnExport', Buffer.from('{"entries":[]}')],
  ['a truncated file', 'invalidJson', Buffer.from(FILE_TEXT.slice(0, -200))],
  ['UTF-16', 'notUtf8', Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le')],
  ['Latin-1', 'notUtf8', Buffer.from(FILE_TEXT, 'latin1')],
  ['a later format version', 'newerVersion', Buffer.from(FILE_TEXT.replace('"version":1', '"version":2'))],
])('refuses %s as %s', (_description, code, bytes) => {
  expect(() => parseExportFile(bytes)).toThrow(expect.objectContaining({ code }));
});

it.each([
  ['"score":4', '"score":9', 'records.0.content.score'],
  ['"dueDate":"2027-01-15"', '"dueDate":"2027-02-30"', 'records.6.dueDate'],
  ['"name":"Short walk"', `"name":"${'x'.repeat(41)}"`, 'records.4.name'],
  ['"slot":"evening"', '"slot":"morning"', 'records.0'],
])('names the location when %s becomes %s', (validText, invalidText, path) => {
  const bytes = Buffer.from(FILE_TEXT.replace(validText, invalidText));

  expect(() => parseExportFile(bytes)).toThrow(expect.objectContaining({ code: 'invalidValue', path }));
});
