// Generates both native projects in a temporary directory and reads what the stores will receive.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');
const { dependencies } = require('../../package.json');

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MODULE_DIRECTORY = path.resolve(APP_DIRECTORY, '../node_modules');
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory;

function readProjectFile(relativePath) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

function findLibraryFiles(relativePath) {
  return Object.keys(dependencies)
    .map((packageName) => path.join(MODULE_DIRECTORY, packageName, relativePath))
    .filter(existsSync);
}

/** Merges the permissions of the app and its npm libraries as Gradle's manifest merger does. */
async function listMergedPermissions(appManifest) {
  const libraryPaths = findLibraryFiles('android/src/main/AndroidManifest.xml');
  const manifests = [appManifest, ...(await Promise.all(libraryPaths.map(readAndroidManifestAsync)))];
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = (declaration) => declaration.$['android:name'];
  const removedNames = declarations.filter((declaration) => declaration.$['tools:node'] === 'remove').map(getName);
  return [...new Set(declarations.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

async function listApiCategories(privacyManifestPath) {
  const { NSPrivacyAccessedAPITypes } = plist.parse(await readFile(privacyManifestPath, 'utf8'));
  return NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'workmark-prebuild-'));
  for (const name of ['app.config.js', 'assets', 'package.json']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(MODULE_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, BUILD_NUMBER: '42', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  let infoPlist;

  beforeAll(async () => {
    infoPlist = plist.parse(await readProjectFile('ios/Workmark/Info.plist'));
  });

  it('has the bundle identifier', async () => {
    const project = await readProjectFile('ios/Workmark.xcodeproj/project.pbxproj');

    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.workmark\.app"?;/);
  });

  it('has the display name and BUILD_NUMBER', () => {
    expect(infoPlist).toMatchObject({ CFBundleDisplayName: 'Workmark', CFBundleVersion: '42' });
  });

  it('has only the expected usage descriptions, none with the default text of a library', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Workmark uses the camera/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Workmark connects to/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Workmark records where/),
      NSMotionUsageDescription: expect.stringMatching(/^Workmark does not read/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Workmark opens your photos/),
    });
  });

  it('allows the background task and no background location', () => {
    expect(infoPlist).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      UIBackgroundModes: ['fetch', 'processing'],
    });
  });

  it('allows landscape on iPads only', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(infoPlist.UISupportedInterfaceOrientations).not.toContain('UIInterfaceOrientationLandscapeLeft');
  });

  it('keeps App Transport Security on', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares precise location, without tracking, in the privacy manifest', async () => {
    const privacyManifest = plist.parse(await readProjectFile('ios/Workmark/PrivacyInfo.xcprivacy'));

    expect(privacyManifest.NSPrivacyTracking).toBe(false);
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation' }),
    );
  });

  it('gives a reason for every API category that a library declares', async () => {
    const libraryCategories = await Promise.all(findLibraryFiles('ios/PrivacyInfo.xcprivacy').map(listApiCategories));

    const appCategories = await listApiCategories(path.join(projectDirectory, 'ios/Workmark/PrivacyInfo.xcprivacy'));

    expect(new Set(appCategories)).toEqual(new Set(libraryCategories.flat()));
  });
});

describe('the Android project', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await readAndroidManifestAsync(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
  });

  it.each(["applicationId 'com.workmark.app'", 'versionCode 42'])('sets %s', async (expectedSetting) => {
    expect(await readProjectFile('android/app/build.gradle')).toContain(expectedSetting);
  });

  it('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions(manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('does not allow cleartext traffic', () => {
    expect(getMainApplicationOrThrow(manifest).$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('starts in portrait', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('portrait');
  });

  it.each(['background', 'foreground', 'monochrome'])('has a %s layer in the adaptive icon', async (layerName) => {
    const icon = await readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon).toContain(`<${layerName} `);
  });
});
