import { execFileSync } from 'node:child_process';

let android;
let ios;
beforeAll(() => {
  const config = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ android, ios } = JSON.parse(String(config))._internal.modResults);
});

const asked = (name) =>
  android.manifest.manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => name.test(each['android:name']) && each['tools:node'] !== 'remove');

test('the microphone is asked for, and no sound goes on in the background', () => {
  expect(asked(/RECORD_AUDIO/)).toHaveLength(1);
  expect(asked(/FOREGROUND_SERVICE/)).toEqual([]);
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toMatch(/voice note/);
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
});

test('Android is asked for storage only up to version 9, where the camera needs it', () => {
  expect(asked(/STORAGE/)).toEqual([
    {
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    },
  ]);
});
