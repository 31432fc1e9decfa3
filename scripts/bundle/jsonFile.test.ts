import { join } from 'node:path';
import { BUNDLE_FILE_NAME, createContentDirectory } from './__fixtures__/contentDirectory';
import { readJsonFile } from './jsonFile';

const JSON_TEXT = '{\n  "name": "Línea “PAS”",\n  "phone": "988",\n  "states": ["PR"]\n}\n';

let directory;

function readContent(content) {
  directory.writeText(content);
  return readJsonFile(join(directory.context.contentDirectory, BUNDLE_FILE_NAME));
}

beforeEach(() => {
  directory = createContentDirectory();
});

afterEach(() => directory.remove());

describe('readJsonFile', () => {
  it.each([
    ['a byte order mark', `\uFEFF${JSON_TEXT}`],
    ['CRLF line endings', JSON_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON_TEXT.replaceAll('  ', '\t')],
  ])('reads a file with %s', async (_name, text) => {
    expect((await readContent(text)).value).toEqual({ name: 'Línea “PAS”', phone: '988', states: ['PR'] });
  });

  it.each([
    ['"988"', '“988”', ':3: invalid JSON: curly or single quote'],
    ['"988"', '"988”', ':3: invalid JSON: curly or single quote'],
    ['"988"', "'988'", ':3: invalid JSON: curly or single quote'],
    ['"988"', '"988', ':3: invalid JSON: opening or closing double quote is missing'],
    ['"988"', '(800) 555-0100', ':3: invalid JSON: text without double quotes'],
    ['"988"', 'None', ':3: invalid JSON: text without double quotes'],
    ['"988"', '', ':3: invalid JSON: value is missing'],
    ['"988",', '"988"', ':3: invalid JSON: comma is missing'],
    ['"988",', '"988", // checked', ':3: invalid JSON: comment'],
    [' "988"', '\u00A0"988"', ':3: invalid JSON: invisible character'],
    ['["PR"]', '["PR",]', ':4: invalid JSON: comma after the last item'],
    ['["PR"]', '["PR"],', ':4: invalid JSON: comma after the last item'],
    ['["PR"]\n}\n', '["PR"]', ':4: invalid JSON'],
    ['"988",', '"988",\n  "phone": "211",', ':4: "phone" appears twice'],
  ])('names the line and cause when %j is replaced by %j', async (original, replacement, expectedFault) => {
    await expect(readContent(JSON_TEXT.replace(original, replacement))).rejects.toThrow(expectedFault);
  });

  it.each([
    ['Windows-1252', Buffer.from(JSON_TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')],
  ])('names the encoding as the cause for %s', async (_name, bytes) => {
    await expect(readContent(bytes)).rejects.toThrow('save the file again as UTF-8');
  });
});
