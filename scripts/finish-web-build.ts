import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { DEFAULT_PACK } from '@/content/languages';
import { PALETTES } from '@/lib/platform/theme/tokens';

import { writeCompressedCopies } from './compressed-copies';

const strings = DEFAULT_PACK.strings.common;

const OUTPUT_DIRECTORY = 'dist';
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;
const STARTUP_LINKS = [
  { pattern: /\.ttf$/, attributes: 'rel="preload" as="font" crossorigin' },
  // A worker cannot use its page's preloads, so these go through the HTTP cache.
  { pattern: /\.wasm$|\bworker-\w+\.js$/, attributes: 'rel="prefetch"' },
];

/** The phone app's splash screen, which shows until the first screen covers it. */
const SPLASH_STYLE = `<style>
  body { background: url(/icon-192.png) center / 96px no-repeat ${PALETTES.light.page} }
  @media (prefers-color-scheme: dark) { body { background-color: ${PALETTES.dark.page} } }
</style>`;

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

/** Without these links the browser finds the fonts and SQLite only after the app's script has run. */
async function listStartupLinks(): Promise<string[]> {
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  return STARTUP_LINKS.flatMap(({ pattern, attributes }) =>
    fileNames
      .filter((name) => pattern.test(name))
      .map((name) => `<link ${attributes} href="/${name.replaceAll(path.sep, '/')}">`),
  );
}

async function appendToPageHead(elements: string[]): Promise<void> {
  const pagePath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${elements.join('')}</head>`));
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

async function finishWebBuild(): Promise<void> {
  await writeManifest();
  await appendToPageHead([SPLASH_STYLE, ...(await listStartupLinks())]);
  await writeServiceWorker();
  await writeCompressedCopies(OUTPUT_DIRECTORY);
}

void finishWebBuild();
