import '@expo/metro-runtime';
import { Platform } from 'react-native';

// Each entry imports modules that throw on the other platform, so only one may be evaluated.
if (Platform.OS === 'web') require('./browser');
else require('./phone');
