// Expo's Babel preset turns import.meta into this. Its server SDK reads its own version through it.
globalThis.__ExpoImportMetaRegistry = { url: require.resolve('expo-server-sdk') };
