import { Platform } from 'react-native';

/** @type {import('./types').PhonePlatform} */
export const phonePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
