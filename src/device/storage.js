// The app's key-value database.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('eavesline');
