const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// As Metro does, take the sheet's source: worklets cannot be made from its CommonJS build.
function packageFilter(manifest) {
  const isSheet = manifest.name === '@gorhom/bottom-sheet';
  return isSheet ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) => resolveForReanimated(request, { ...options, packageFilter });
