import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|wasm|ttf)$/;

/** The server sends these copies to browsers that accept gzip. */
export async function writeCompressedCopies(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  for (const fileName of fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))) {
    const filePath = path.join(directory, fileName);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
  }
}
