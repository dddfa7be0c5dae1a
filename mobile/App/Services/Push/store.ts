import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const pushStore = createAsyncStorage('beehive-push');
