import { Platform } from 'react-native';

declare const process: { env: Record<string, string> };

// Expo's Babel preset would inline these. They must be set before `expo` loads.
process.env.EXPO_OS = Platform.OS;
// Expo's own fetch rejects `{ uri }` multipart parts, which photo uploads use.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
