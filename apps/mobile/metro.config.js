const { getDefaultConfig } = require('expo/metro-config');

// Expo writes these settings into the code, and Metro's cache would otherwise keep an earlier build's values.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings.sort()) };
