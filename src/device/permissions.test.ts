import { execFileSync } from 'node:child_process';

test('Android is asked for storage only up to version 9, where the camera needs it', () => {
  const config = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { manifest } = JSON.parse(String(config))._internal.modResults.android.manifest;
  const storage = manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => /STORAGE/.test(each['android:name']) && each['tools:node'] !== 'remove');
  expect(storage).toEqual([
    {
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    },
  ]);
});
