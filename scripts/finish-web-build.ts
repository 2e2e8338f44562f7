import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

import strings from '@/content/en/strings/common.json';
import { PALETTES } from '@/lib/theme/tokens';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|wasm|ttf)$/;
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

async function writeManifest(): Promise<void> {
  const manifest = {
    name: strings.app.name,
    description: strings.app.tagline,
    start_url: '/',
    display: 'standalone',
    background_color: PALETTES.light.page,
    theme_color: PALETTES.light.heroStart,
    icons: [
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
    ],
  };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify(manifest));
}

/** The worker precaches the build and has no runtime caching, so it never stores an API reply. */
async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}', 'manifest.json'],
    // The default ignores node_modules, which is part of the path of the fonts and of SQLite.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/, /^\/openapi\.json$/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported warnings: ${warnings.join('; ')}`);
}

/** The server sends these copies to browsers that accept gzip. */
async function writeCompressedCopies(): Promise<void> {
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
  }
}

async function finishWebBuild(): Promise<void> {
  await writeManifest();
  await writeServiceWorker();
  await writeCompressedCopies();
}

void finishWebBuild();
