/** Checks what can be known about the phone builds without Xcode or the Android SDK. */
import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { ROOT_DIRECTORY, runCommand } from './backend/processes';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo';

const IOS_PERMISSIONS = [
  'CalendarsWriteOnlyAccess',
  'Camera',
  'LocalNetwork',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE_LOCATION',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'WRITE_CALENDAR',
];

let directory;

before(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'fieldroom-'));
});

after(() => rm(directory, { recursive: true }));

function runExpo(cwd, ...expoArguments) {
  return runCommand(EXPO_CLI, expoArguments, { cwd, env: EXPO_ENVIRONMENT });
}

function readOutput(relativePath) {
  return readFile(path.join(directory, relativePath), 'utf8');
}

describe('the generated native projects', () => {
  let infoPlist;
  let manifest;

  // Prebuild writes into its project, so it runs on a copy of the configuration.
  before(async () => {
    for (const name of ['app.config.ts', 'assets', 'package.json']) {
      await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    await runExpo(directory, 'prebuild', '--no-install');
    infoPlist = await readOutput('ios/Fieldroom/Info.plist');
    manifest = await readOutput('android/app/src/main/AndroidManifest.xml');
  });

  for (const name of IOS_PERMISSIONS) {
    it(`explain the iOS ${name} permission`, () => {
      assert.match(infoPlist, new RegExp(`NS${name}UsageDescription</key>\\s*<string>Fieldroom `));
    });
  }

  for (const name of ANDROID_PERMISSIONS) {
    it(`declare the Android ${name} permission`, () => {
      assert.ok(manifest.includes(`"android.permission.${name}"/>`));
    });
  }

  for (const mode of ['audio', 'location', 'processing']) {
    it(`enable the iOS ${mode} background mode`, () => {
      assert.match(/UIBackgroundModes.*?<\/array>/s.exec(infoPlist)[0], new RegExp(mode));
    });
  }

  it('include the server list in iOS backups', () => {
    assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  it('register the fieldroom scheme', () => {
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>fieldroom</);
    assert.match(manifest, /android:scheme="fieldroom"/);
  });
});

describe('the exported bundles', () => {
  before(() => runExpo(ROOT_DIRECTORY, 'export', '--no-bytecode', '--no-minify', '--source-maps'));

  for (const platform of ['ios', 'android']) {
    it(`hold the native adapters and no tooling on ${platform}`, async () => {
      const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
      const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
      const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8'));

      assert.ok(sources.includes('/lib/device/native/index.ts'));
      assert.deepEqual(
        sources.filter((source) => /^\/(bench|dev|e2e|testing)\//.test(source)),
        [],
      );
    });
  }
});
