// ESLint's import/no-cycle makes the same check, but takes minutes on this many files.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());

/** The project's files that `filePath` imports or re-exports, except for their types alone. */
function listImportedFiles(filePath) {
  const source = readFileSync(filePath, 'utf8');
  return ts
    .createSourceFile(filePath, source, ts.ScriptTarget.Latest)
    .statements.filter(
      ({ moduleSpecifier, importClause, isTypeOnly }) =>
        /^(\.|@\/)/.test(moduleSpecifier?.text) && !isTypeOnly && !importClause?.isTypeOnly,
    )
    .map(({ moduleSpecifier }) =>
      ts.resolveModuleName(moduleSpecifier.text, filePath, options, ts.sys),
    )
    .flatMap(({ resolvedModule }) => resolvedModule?.resolvedFileName ?? []);
}

function findCycles(importsByFile) {
  const visitedFiles = new Set();
  function visitFile(filePath, importers) {
    if (importers.includes(filePath)) return [importers.slice(importers.indexOf(filePath))];
    if (visitedFiles.has(filePath)) return [];
    visitedFiles.add(filePath);
    const importedFiles = importsByFile.get(filePath) ?? [];
    return importedFiles.flatMap((imported) => visitFile(imported, [...importers, filePath]));
  }
  return [...importsByFile.keys()].flatMap((filePath) => visitFile(filePath, []));
}

const importsByFile = new Map(fileNames.map((name) => [name, listImportedFiles(name)]));

test('source files form no import cycle', () => {
  expect(findCycles(importsByFile)).toEqual([]);
});

test('a module that imports the entry is reported as a cycle', () => {
  const [entry, registration] = ['index.ts', 'register-app.tsx'].map((name) => path.resolve(name));

  const cycles = findCycles(new Map([...importsByFile, [registration, [entry]]]));

  expect(cycles).toEqual([[entry, registration]]);
});
