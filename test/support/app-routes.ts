import { readdirSync } from 'node:fs';

/** The path of every route file, with dynamic segments as written: `/learn/[id]`. */
export function listAppRoutes() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!_layout)\.tsx$/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`)
    .sort();
}
