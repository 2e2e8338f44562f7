const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench'];

/**
 * Metro's `serializer.processModuleFilter`, which sees every module of every bundle. It never drops
 * or replaces a module: it fails the build if one comes from a forbidden directory.
 */
function assertProductionModule(bundledModule) {
  const relativePath = path.relative(PROJECT_ROOT, bundledModule.path);
  if (FORBIDDEN_DIRECTORIES.includes(relativePath.split(path.sep)[0])) {
    throw new Error(`A production bundle must not contain ${relativePath}`);
  }
  return true;
}

module.exports = { assertProductionModule };
