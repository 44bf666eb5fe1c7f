import { getDefaultConfig } from 'expo/metro-config.js';
import { readAppSettings } from './config/settings.js';

// Every phone build loads this file, so an invalid setting fails the build instead of the launch.
readAppSettings();

export default getDefaultConfig(import.meta.dirname);
