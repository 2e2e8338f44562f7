import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listJsonStrings(value, location) {
  if (typeof value === 'string') return [{ location, text: value }];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listJsonStrings(child, `${location} > ${key}`),
  );
}

function listParagraphs(markdown, fileName) {
  return markdown
    .split(/\n\s*\n/)
    .map((text, index) => ({ location: `${fileName} > paragraph ${index + 1}`, text }));
}

/** Every JSON string and Markdown paragraph of `language`, as `{ location, text }`. */
export function readContentEntries(language) {
  const directory = path.join('content', language);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.(json|md)$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(directory, fileName), 'utf8');
      return fileName.endsWith('.json')
        ? listJsonStrings(JSON.parse(source), fileName)
        : listParagraphs(source, fileName);
    });
}

/** The top-level keys of every JSON file in `directory` of content/en, duplicates included. */
export function readEntryIds(directory) {
  return readdirSync(path.join('content/en', directory))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join('content/en', directory, fileName), 'utf8'))
    .flatMap((source) => Object.keys(JSON.parse(source)));
}
