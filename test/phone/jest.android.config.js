const iosConfig = require('./jest.config');

module.exports = {
  ...iosConfig,
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
};
