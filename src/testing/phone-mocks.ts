// Stand-ins for what only a phone has. The app, axios and the server are real.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  createURL: () => 'communityhub://',
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => {
      if (keychain.isLocked) throw new Error('The keychain cannot be read.');
      return keychain.get(key) ?? null;
    },
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  // `phone` is what a test sets and looks at: the permission, her answer when asked, and the token.
  const phone = {};
  const permission = async () => ({
    granted: phone.permission === 'granted',
    canAskAgain: phone.permission !== 'denied',
  });
  return {
    phone,
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    setNotificationChannelAsync: async (id) => void (phone.channel = id),
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      phone.timesAsked++;
      // Android asks nothing of an app that has no channel.
      if (phone.channel && phone.permission === 'undetermined') phone.permission = phone.answer;
      return permission();
    },
    async getExpoPushTokenAsync() {
      phone.tokensAsked++;
      if (!phone.token) throw new Error('No token could be fetched.');
      phone.isListening = phone.registersByItself = true;
      return { data: phone.token };
    },
    unregisterForNotificationsAsync: async () => void (phone.isListening = false),
    async setAutoServerRegistrationEnabledAsync(isEnabled) {
      if (require('react-native').Platform.OS === 'ios') throw new Error('Null is not a String.');
      phone.registersByItself = isEnabled;
    },
    dismissAllNotificationsAsync: async () => undefined,
    setNotificationHandler: (handler) => void (phone.handler = handler),
    getLastNotificationResponse: () => phone.lastTap ?? null,
    clearLastNotificationResponse: () => void (phone.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      phone.onTap = listener;
      return { remove: () => void (phone.onTap = undefined) };
    },
  };
});

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const setRegistrationInfoAsync = async (info) =>
    void (require('expo-notifications').phone.registersByItself = JSON.parse(info).isEnabled);
  const requireNativeModule = (name) =>
    name === 'NotificationsServerRegistrationModule'
      ? { setRegistrationInfoAsync }
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

jest.mock('expo-screen-capture', () => {
  const switcher = { isBlank: false };
  const set = (isBlank) => async () => void Object.assign(switcher, { isBlank });
  return {
    switcher,
    preventScreenCaptureAsync: set(true),
    allowScreenCaptureAsync: set(false),
    enableAppSwitcherProtectionAsync: set(true),
    disableAppSwitcherProtectionAsync: set(false),
  };
});
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const cache = new Map();
  return {
    cache,
    Paths: { cache: '' },
    File: function File(...parts) {
      const uri = parts.join('');
      return {
        uri,
        get exists() {
          return cache.has(uri);
        },
        create: () => void cache.set(uri, Buffer.alloc(0)),
        write: (text, { encoding }) => void cache.set(uri, Buffer.from(text, encoding)),
        base64: async () => cache.get(uri).toString('base64'),
        delete: () => void cache.delete(uri),
      };
    },
    Directory: function Directory(_parent, name) {
      const files = [...cache.keys()].filter((uri) => uri.startsWith(`${name}/`));
      return { exists: files.length > 0, delete: () => files.forEach((uri) => cache.delete(uri)) };
    },
  };
});
jest.mock('expo-image-manipulator', () => {
  const { cache } = require('expo-file-system');
  const manipulate = (source) => {
    const bytes = source.bytes ?? cache.get(source);
    const saveAsync = async () => (
      cache.set('ImageManipulator/saved', bytes),
      { uri: 'ImageManipulator/saved', base64: bytes.toString('base64') }
    );
    const context = {
      resize: () => context,
      renderAsync: async () => ({ bytes, width: 40, height: 30, saveAsync, release() {} }),
    };
    return context;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});
jest.mock('expo-audio', () => {
  const { cache } = require('expo-file-system');
  const { Platform } = require('react-native');
  const { sampleRecording } = require('../../server/testing/recordings');
  // `sound` is what a test looks at: the recorder's options, and what is playing.
  const sound = { recording: undefined, playing: undefined };
  class AudioRecorder {
    uri = `${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}/recording.m4a`;
    constructor(options) {
      this.record = () => void (sound.recording = options);
    }
    prepareToRecordAsync = async () => void cache.set(this.uri, sampleRecording());
    stop = async () => void (sound.recording = undefined);
    release() {}
  }
  return {
    sound,
    AudioModule: { AudioRecorder },
    AudioQuality: {},
    IOSOutputFormat: { MPEG4AAC: 'aac ' },
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: async () => undefined,
    createAudioPlayer: ({ uri }) => ({
      addListener: () => ({ remove() {} }),
      play: () => void (sound.playing = uri),
      pause: () => void (sound.playing = undefined),
      remove() {},
      release() {},
    }),
  };
});
