import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** docs/phone.md gives the use of each permission. */
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
/** A build phase of expo-dev-launcher removes the local network key from release builds. */
const IOS_PERMISSION_KEYS = ['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription'];

function listLibraryManifests(projectDirectory: string): string[] {
  return ['resolve', 'react-native-config']
    .map((command) =>
      execFileSync(
        process.execPath,
        [resolve('node_modules/expo/bin/autolinking'), command, '--platform', 'android', '--json'],
        { cwd: projectDirectory, encoding: 'utf8' },
      ),
    )
    .flatMap((json) => [...json.matchAll(/"sourceDir":("[^"]+")/g)])
    .map((match) => join(JSON.parse(match[1]) as string, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Throws unless the native projects in `projectDirectory` and their linked libraries declare the expected permissions. */
export function checkPermissions(projectDirectory: string): void {
  const manifests = [
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...listLibraryManifests(projectDirectory),
  ]
    .map((path) => readFileSync(path, 'utf8'))
    .join('');
  const declarations = [...manifests.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)];
  const permissions = new Set(declarations.map(([, name]) => name));
  for (const [element, name] of declarations) if (element.includes('tools:node="remove"')) permissions.delete(name);
  assert.deepEqual([...permissions].sort(), ANDROID_PERMISSIONS);
  assert(!manifests.includes('foregroundServiceType'), 'An Android manifest declares a foreground service');

  const infoPlist = readFileSync(join(projectDirectory, 'ios/Chopwax/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g)?.sort(), IOS_PERMISSION_KEYS);
}
