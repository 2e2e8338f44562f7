import { readFileSync } from 'node:fs';

import { parseExportFile } from '@/lib/features/data-transfer/parse-export';
import { createPickedFile } from '@/test/support/data-transfer';
import { locale } from '@/test/support/locale';

const bytes = readFileSync('test/fixtures/formats/export-v1.json');
const text = bytes.toString();

const parseContents = (contents) => parseExportFile(createPickedFile(contents), locale);

function editJson(applyEdit) {
  const json = JSON.parse(text);
  applyEdit(json);
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(text), reverseKeys)],
  [
    'a NUL character in a name',
    editJson((json) => (json.profiles[0].name = `\0${json.profiles[0].name}`)),
  ],
  ['an owner added to a record', editJson((json) => (json.profiles[0].ownerId = 'user-2'))],
])('a file with %s has the same content', async (_variant, variantText) => {
  expect(await parseContents(variantText)).toEqual(await parseContents(text));
});

test('a file truncated at any byte is reported as cut off', async () => {
  const messages = new Set();
  for (let length = 1; length <= bytes.lastIndexOf('}'); length++) {
    messages.add(await parseContents(bytes.subarray(0, length)).catch((error) => error.message));
  }

  expect([...messages]).toEqual([expect.stringContaining('cut off')]);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['another app’s JSON object', '{"version":1,"profiles":[]}', 'not a Taravali export'],
  ['JSON null', 'null', 'not a Taravali export'],
  ['a CSV file', 'name,date\nAsha,1990-06-15', 'not a Taravali export'],
  ['a UTF-16 file', Buffer.from(`\uFEFF${text}`, 'utf16le'), 'not UTF-8'],
  ['a newer version', '{"format":"taravali-export","version":3}', 'newer version'],
  ['a missing list', editJson((json) => delete json.messages), '“messages” is missing'],
  ['an unknown theme', editJson((json) => (json.settings.theme = 'sepia')), '“settings.theme”'],
])('%s is rejected with its cause', async (_description, contents, expectedMessage) => {
  await expect(parseContents(contents)).rejects.toThrow(expectedMessage);
});

test.each([
  ['latitude', 91],
  ['name', '\0'],
  ['birthDate', '1799-12-31'],
  ['birthDate', '9999-01-01'],
  ['birthTime', null],
  ['timeToleranceMin', null],
  ['id', JSON.parse(text).profiles[0].id],
])('a second profile whose %s is %s is rejected by number and field', async (field, value) => {
  const invalidText = editJson((json) => (json.profiles[1][field] = value));

  await expect(parseContents(invalidText)).rejects.toThrow(`“${field}” of profile 2`);
});

test('a message whose conversation is not in the file is rejected', async () => {
  const invalidText = editJson((json) => (json.conversations = []));

  await expect(parseContents(invalidText)).rejects.toThrow('“conversationId” of message 1');
});

test('a saved item that links outside the app is rejected', async () => {
  const invalidText = editJson((json) => (json.savedItems[0].refId = 'https://example.com/'));

  await expect(parseContents(invalidText)).rejects.toThrow('“refId” of saved item 1');
});

test('a file over 64 MB is rejected without being read', async () => {
  const file = { sizeBytes: 64_000_001, readBytes: jest.fn() };

  await expect(parseExportFile(file, locale)).rejects.toThrow('larger than 64 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});
