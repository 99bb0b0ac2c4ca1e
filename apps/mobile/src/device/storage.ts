import AsyncStorage from '@react-native-async-storage/async-storage';

/** Plain storage on the device, for what is not secret. */
export const storage = AsyncStorage;
