import { getApps } from '@react-native-firebase/app';

/** False in a build made without Firebase's files, where every other Firebase call throws. */
export const hasFirebase = () => getApps().length > 0;
