const { getDefaultConfig } = require('expo/metro-config');

// The working directory is this project or dev/, which shares this file.
const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so launch does not pay for the calendar, the ring or the CSV writer.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
