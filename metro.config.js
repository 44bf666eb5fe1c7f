import { getDefaultConfig } from 'expo/metro-config.js';
import { readAppSettings } from './config/settings.js';

// Every phone build loads this file, so an invalid setting fails the build instead of the launch.
const settings = readAppSettings();

const config = getDefaultConfig(import.meta.dirname);

// Metro caches files with the settings inlined, so a build could get an earlier build's server.
config.cacheVersion = JSON.stringify(settings);

// A module is evaluated on first use, so a launch runs only the code that Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
