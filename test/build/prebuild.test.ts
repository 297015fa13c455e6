import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 240_000;

let outputDirectory: string;

function runNodeScript(modulePath: string, args: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutputFile(relativePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ruxi-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  let libraryManifestPaths: string[];

  function runAutolinking(command: string) {
    const args = [command, '--platform', 'android', '--json'];
    return JSON.parse(runNodeScript('expo/bin/autolinking', args, PROJECT_DIRECTORY));
  }

  /** Returns the Gradle project directory of React Native and of each autolinked library. */
  function getLibraryDirectories(): string[] {
    const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
    const nativeModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
      runAutolinking('react-native-config').dependencies,
    );
    return [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/ReactAndroid'),
      ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...nativeModules.map(({ platforms }) => platforms.android.sourceDir),
    ];
  }

  function getManifestPaths(projectDirectory: string, sourceSets: string[]): string[] {
    return sourceSets
      .map((sourceSet) => path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath));
  }

  function getAppManifestPaths(sourceSets: string[]): string[] {
    return getManifestPaths(path.join(outputDirectory, 'android/app'), sourceSets);
  }

  /** Merges like Gradle's manifest merger. `manifestPaths` is in ascending priority. */
  async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
    const permissions = new Set<string>();
    for (const manifestPath of manifestPaths) {
      const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
      const elements = [
        ...(manifest['uses-permission'] ?? []),
        ...(manifest['uses-permission-sdk-23'] ?? []),
      ];
      for (const { $: attributes } of elements) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
      }
    }
    return [...permissions];
  }

  beforeAll(() => {
    libraryManifestPaths = getLibraryDirectories().flatMap((directory) =>
      getManifestPaths(directory, ['main', 'release']),
    );
  }, PREBUILD_TIMEOUT_MS);

  it('finds the permissions that the libraries request', async () => {
    expect(await mergePermissions(libraryManifestPaths)).toContain('android.permission.VIBRATE');
  });

  it('requests no permission in a release build', async () => {
    const manifestPaths = [...libraryManifestPaths, ...getAppManifestPaths(['main', 'release'])];
    expect(await mergePermissions(manifestPaths)).toEqual([]);
  });

  it('keeps INTERNET in a debug build', async () => {
    const permissions = await mergePermissions(getAppManifestPaths(['main', 'debug']));
    expect(permissions).toContain('android.permission.INTERNET');
  });

  it.each([
    ['disables backup', 'android:allowBackup="false"'],
    ['disables predictive back', 'android:enableOnBackInvokedCallback="false"'],
    ['locks the orientation to portrait', 'android:screenOrientation="portrait"'],
  ])('%s', (_description, attribute) => {
    expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toContain(attribute);
  });

  it.each([
    ['values', 'Ruxi'],
    ['values-b+zh+Hans', '入席'],
    ['values-b+zh+Hant', '入席'],
  ])('names the app in %s', (directory, expectedName) => {
    const strings = readOutputFile(`android/app/src/main/res/${directory}/strings.xml`);
    expect(strings).toMatch(new RegExp(`name="app_name">"?${expectedName}"?<`));
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readOutputFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon).toContain('<monochrome');
  });
});

describe('iOS', () => {
  /** Returns the property list's XML without the white space between elements. */
  function readPropertyList(fileName: string): string {
    return readOutputFile(`ios/Ruxi/${fileName}`).replace(/>\s+</g, '><');
  }

  it('declares no tracking', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyTracking</key><false/>',
    );
  });

  it('declares no collected data', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  it('bundles the privacy manifest', () => {
    expect(readOutputFile('ios/Ruxi.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  it('adopts the scene lifecycle', () => {
    expect(readPropertyList('Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  });

  it('follows the system appearance', () => {
    expect(readPropertyList('Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    );
  });

  it('has no usage description but the one for saving an image', () => {
    const usageKeys = readPropertyList('Info.plist').match(/\w+UsageDescription\w*/g);
    expect(usageKeys).toEqual(['NSPhotoLibraryAddUsageDescription']);
  });

  it.each([
    ['en', 'Ruxi'],
    ['zh-Hans', '入席'],
    ['zh-Hant', '入席'],
  ])('names the app in %s', (locale, expectedName) => {
    const strings = readOutputFile(`ios/Ruxi/Supporting/${locale}.lproj/InfoPlist.strings`);
    expect(strings).toContain(`CFBundleDisplayName = "${expectedName}";`);
  });
});
