const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build cuts its libraries and fonts down first, and says where it put them.
const SLIM_FOLDER = process.env.SLIM_FOLDER;

function slim(name) {
  const file = path.join(SLIM_FOLDER, name);
  return existsSync(file) ? file : undefined;
}

function slimFont(file) {
  return (/\.(ttf|json)$/.test(file) && slim(path.basename(file))) || file;
}

if (SLIM_FOLDER) {
  config.transformer.minifierPath = require.resolve('./minifier.js');
  config.resolver.resolveRequest = (context, name, platform) => {
    const isOwnImportOfLibrary = !context.originModulePath.includes('node_modules') && !name.startsWith('.');
    const found = context.resolveRequest(
      context,
      (isOwnImportOfLibrary && slim(`${name}.js`)) || name,
      platform,
    );
    if (found.type === 'assetFiles') return { ...found, filePaths: found.filePaths.map(slimFont) };
    return found.type === 'sourceFile' ? { ...found, filePath: slimFont(found.filePath) } : found;
  };
}

module.exports = config;
