import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import app from '../../app.json';
import firebaseJson from '../../firebase.json';
import { devDependencies } from '../../package.json';
import { darkColors, lightColors } from '../../src/common/theme/colors';

const android = join(__dirname, '../../android');
const read = (file) => readFileSync(join(android, file), 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const xml = (file) => parser.parse(read(`app/src/main/${file}`));
const values = (file, tag) =>
  Object.fromEntries([xml(file).resources[tag]].flat().map((it) => [it.name, it['#text']]));

const { manifest } = xml('AndroidManifest.xml');
const { application } = manifest;
const gradle = read('app/build.gradle');
const mainActivity = read('app/src/main/java/app/giftdating/MainActivity.kt');

test('the app has its name and starts the component that index.js registers', () => {
  expect(values('res/values/strings.xml', 'string').app_name).toBe(app.displayName);
  expect(mainActivity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('it is portrait and edge to edge, and makes room for the keyboard', () => {
  expect(application.activity).toMatchObject({
    screenOrientation: 'portrait',
    windowSoftInputMode: 'adjustResize',
  });
  expect(read('gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('it asks for the permissions that it uses and requires no hardware', () => {
  const asked = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  expect(asked.map(({ name }) => name.split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'BILLING',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ]);
  expect(manifest['uses-feature'].filter(({ required }) => required !== 'false')).toEqual([]);
});

const inLibrary = (name, file) => join(android, '../node_modules', name, 'android', file);
const libraryManifests = Object.keys(devDependencies)
  .map((name) => inLibrary(name, 'src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((file) => parser.parse(readFileSync(file, 'utf8')).manifest);

test('the libraries merge in no permission that has not been looked at', () => {
  const own = manifest['uses-permission'].map(({ name }) => name);
  const merged = libraryManifests
    .flatMap((library) => library['uses-permission'] ?? [])
    .filter(({ name }) => !own.includes(name))
    .map(({ name, maxSdkVersion }) => [name.split('.').pop(), maxSdkVersion].join(' ').trim());
  expect([...new Set(merged)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE 29',
  ]);
});

test('sharing and picking bring file providers of their own, which do not clash', () => {
  const authorities = libraryManifests
    .flatMap((library) => library.application?.provider ?? [])
    .map((provider) => provider.authorities);
  expect(authorities).toContain('${applicationId}.rnshare.fileprovider');
  expect(new Set(authorities).size).toBe(authorities.length);
});

test('the photo picker’s cropper can be fetched', () => {
  const picker = readFileSync(inLibrary('react-native-image-crop-picker', 'build.gradle'), 'utf8');
  expect(picker).toContain('com.github.yalantis:ucrop');
  expect(read('gradle.properties')).toMatch(/^react\.includeJitpackRepository=true$/m);
});

// The camera raises Media3 to 1.9 for the whole app, which removed the constructor that this used.
test('the video player does not extend Media3’s load control', () => {
  const player = 'src/main/java/com/brentvatne/exoplayer/ReactExoplayerView.java';
  expect(readFileSync(inLibrary('react-native-video', player), 'utf8')).toContain(
    'class RNVLoadControl implements LoadControl',
  );
});

test('the build type decides on cleartext', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test('nothing stored is backed up or moved to a new phone', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = xml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  const everything = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      domain,
      path: '.',
    })),
  };
  expect(rules).toEqual({ 'cloud-backup': everything, 'device-transfer': everything });
});

test('a release is signed from the environment, never with the debug key', () => {
  const [signing, buildType] = gradle.match(/^ {8}release \{[^]*?^ {8}\}/gm);
  expect(signing.match(/System\.getenv/g)).toHaveLength(4);
  expect(buildType).toContain('signingConfig signingConfigs.release');
  expect(signing + buildType).not.toContain('debug');
});

test('a release keeps the source map, from where React Native’s plugin writes it', () => {
  const plugin = read(
    '../node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/TaskConfiguration.kt',
  );
  expect(plugin).toContain('"generated/sourcemaps/react/$targetPath"');
  expect(plugin).toContain('"createBundle${targetName}JsAndAssets"');
  expect(gradle).toContain('"generated/sourcemaps/react/release/index.android.bundle.map"');
  expect(gradle).toMatch(
    /"createBundleReleaseJsAndAssets" }.configureEach {\s+finalizedBy keepSourceMap/,
  );
  // Its default flags ask Hermes for the map.
  expect(gradle).not.toContain('hermesFlags');
});

test('Firebase’s plugins are the versions that the library names, and optional', () => {
  const versions = require('@react-native-firebase/app/package.json').sdkVersions.android;
  expect(read('build.gradle')).toContain(`google-services:${versions.gmsGoogleServicesGradle}"`);
  expect(read('build.gradle')).toContain(
    `crashlytics-gradle:${versions.firebaseCrashlyticsGradle}"`,
  );
  expect(gradle).toMatch(/if \(hasFirebase\) \{[^}]*google-services[^}]*crashlytics[^}]*\}/);
});

test('the notification channel that Firebase posts to is created', () => {
  const channel = firebaseJson['react-native'].messaging_android_notification_channel_id;
  expect(read('app/src/main/java/app/giftdating/MainApplication.kt')).toContain(
    `NotificationChannelCompat.Builder("${channel}"`,
  );
});

test('the heading font is among the assets', () => {
  const [, assets] = gradle.match(/assets\.srcDirs \+= "(.+)"/);
  expect(existsSync(join(android, 'app', assets, 'fonts/Lora-SemiBold.ttf'))).toBe(true);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('%s has the theme’s colours', (folder, { background, accent }) => {
  expect(values(`res/${folder}/colors.xml`, 'color')).toMatchObject({
    app_background: background,
    app_accent: accent,
  });
});

test('the XML is well formed, and every resource that it names exists', () => {
  const files = readdirSync(join(android, 'app/src/main'), { recursive: true });
  const sources = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => read(`app/src/main/${file}`));
  expect(sources.filter((source) => XMLValidator.validate(source) !== true)).toEqual([]);

  const text = sources.join() + JSON.stringify(firebaseJson);
  const defined = new Set([
    ...files.map(parse).map(({ dir, name }) => `@${parse(dir).name.split('-')[0]}/${name}`),
    ...[...text.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ]);
  // The abc_ resources are AppCompat's.
  const named = text.match(/@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g);
  expect(named).toContain('@drawable/ic_launcher_foreground');
  expect(named.filter((resource) => !defined.has(resource))).toEqual([]);
});
