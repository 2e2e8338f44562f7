import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

/** The other folders of `layer` that the files of `folder` import, type imports included. */
function listImportedFolders(layer, folder) {
  const layerPath = path.join('lib', layer);
  const importedPaths = readdirSync(path.join(layerPath, folder), { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => path.join(layerPath, folder, fileName))
    .flatMap((filePath) =>
      ts
        .preProcessFile(readFileSync(filePath, 'utf8'))
        .importedFiles.map(({ fileName: specifier }) =>
          specifier.startsWith('.')
            ? path.join(path.dirname(filePath), specifier)
            : specifier.replace('@/', ''),
        ),
    );
  const folders = importedPaths.map(
    (target) => path.relative(layerPath, target).split(path.sep)[0],
  );
  return [...new Set(folders)].filter((name) => name !== '..' && name !== folder);
}

function findCycles(importsByFolder, trail) {
  return importsByFolder[trail.at(-1)].flatMap((folder) => {
    if (folder === trail[0]) return [[...trail, folder].join(' -> ')];
    return trail.includes(folder) ? [] : findCycles(importsByFolder, [...trail, folder]);
  });
}

test.each(['domain', 'platform', 'features'])('the folders of lib/%s form no cycle', (layer) => {
  const folders = readdirSync(path.join('lib', layer));
  const importsByFolder = Object.fromEntries(
    folders.map((folder) => [folder, listImportedFolders(layer, folder)]),
  );

  expect(folders.flatMap((folder) => findCycles(importsByFolder, [folder]))).toEqual([]);
});

test('every folder of lib/features has a folder of the same name in components', () => {
  expect(readdirSync('components')).toEqual(expect.arrayContaining(readdirSync('lib/features')));
});
