const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// React Native's default, which Expo turns off: a module is evaluated at its first use.
config.transformer.getTransformOptions = async (...parameters) => {
  const options = await getTransformOptions(...parameters);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
