import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XML } from 'expo/config-plugins';

const project = fs.mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => fs.readFileSync(join(project, path), 'utf8');
const readXml = (path) => XML.readXMLAsync({ path: resolve(project, path) });
const manifestOf = async (variant) =>
  (await readXml(`android/app/src/${variant}/AndroidManifest.xml`)).manifest;

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    fs.cpSync(name, join(project, name), { recursive: true });
  }
  fs.symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

async function libraryManifests() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  const paths = Object.keys(packages)
    .filter(Boolean)
    .flatMap((folder) => [resolve(folder, 'android'), resolve(folder, 'ReactAndroid')])
    .flatMap((folder) => ['main', 'release'].map((set) => join(folder, 'src', set)))
    .map((folder) => join(folder, 'AndroidManifest.xml'))
    .filter((path) => fs.existsSync(path));
  expect(paths.length).toBeGreaterThan(5);
  return Promise.all(paths.map(async (path) => (await readXml(path)).manifest));
}

/** As Gradle merges them: libraries, then the app, then the build type, each able to remove. */
async function mergedPermissions(variant) {
  const manifests = [
    ...(await libraryManifests()),
    await manifestOf('main'),
    await manifestOf(variant),
  ];
  const permissions = new Set();
  for (const { $ } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
    const name = $['android:name'].replace('android.permission.', '');
    if ($['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions];
}

describe('the Android project', () => {
  it('asks for the camera and nothing else in a release build', async () => {
    expect(await mergedPermissions('release')).toEqual(['CAMERA']);
  });

  it('needs Android 10, where the camera works without a storage permission', () => {
    expect(read('android/gradle.properties')).toMatch(/^android.minSdkVersion=29$/m);
  });

  it('builds the camera without Google’s scanners', () => {
    for (const scanner of ['barcode', 'document']) {
      expect(read('android/gradle.properties')).toContain(
        `expo.camera.${scanner}-scanner-enabled=false`,
      );
    }
  });

  it('can reach Metro in a debug build', async () => {
    expect(await mergedPermissions('debug')).toContain('INTERNET');
  });

  it('keeps everything out of automatic cloud backups', async () => {
    expect((await manifestOf('main')).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
    const excluded = rules['data-extraction-rules']['cloud-backup'][0].exclude;
    expect(excluded.map(({ $ }) => $.domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database']),
    );
  });

  it.each(['VIEW', 'SEND'])('receives plans and backups through %s', async (action) => {
    const [activity] = (await manifestOf('main')).application[0].activity;
    const types = activity['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.map(({ $ }) => $['android:mimeType']));
    expect(types).toEqual(
      expect.arrayContaining(['application/pdf', 'image/jpeg', 'image/png', 'application/zip']),
    );
  });

  it('drops a replayed intent before React Native reads it', () => {
    expect(read('android/app/src/main/java/app/propertydefectchecklist/MainActivity.kt')).toMatch(
      /fun onCreate\(.*LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
    );
  });
});

// Expo writes no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('the iOS project', () => {
  const infoPlist = () => read('ios/PropertyDefectChecklist/Info.plist');

  it('explains no microphone, location or other needless access', () => {
    expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(read('ios/PropertyDefectChecklist.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('shows its Documents folder to Files and to a computer', () => {
    expect(infoPlist()).toMatch(/UIFileSharingEnabled<\/key>\s*<true\/>/);
    expect(infoPlist()).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<true\/>/);
  });

  it('opens plans and backups from other apps', () => {
    for (const type of ['com.adobe.pdf', 'public.jpeg', 'public.png', 'public.zip-archive']) {
      expect(infoPlist()).toContain(`<string>${type}</string>`);
    }
    expect(read('ios/PropertyDefectChecklist/AppDelegate.swift')).toContain(
      'startAccessingSecurityScopedResource',
    );
  });
});
