const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

async function configure() {
  const { tsImport } = await import('tsx/esm/api');
  const { createResolver } = await tsImport('./bundling/resolver.mts', module.filename);
  return mergeConfig(getDefaultConfig(__dirname), {
    // Packages are hoisted to the repository's root, where domain/ and the built map are too.
    watchFolders: ['node_modules', 'domain', 'map/build'].map(name =>
      path.join(__dirname, '..', name),
    ),
    resolver: { resolveRequest: await createResolver() },
  });
}

module.exports = configure();
