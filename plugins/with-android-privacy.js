const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** Metro needs the network in debug builds, so only the release manifest removes it. */
const releaseManifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** Android 12 and later read these. A direct transfer to the user's next phone stays allowed. */
const extractionRules = `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
</data-extraction-rules>
`;

function withSourceFile(config, path, text) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
      return mod;
    },
  ]);
}

module.exports = function withAndroidPrivacy(config) {
  config = withSourceFile(config, 'release/AndroidManifest.xml', releaseManifest);
  config = withSourceFile(config, 'main/res/xml/data_extraction_rules.xml', extractionRules);
  config = withGradleProperties(config, (mod) => {
    // Before Android 10, expo-image-picker's camera also needs access to all shared storage.
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      '29',
    );
    // With this and its barcode scanner off, expo-camera leaves out Google's ML Kit. It reads them
    // only when it is built from source, which package.json asks for.
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
