import { spawnSync } from 'node:child_process';
import {
  cpSync,
  readdirSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import app from '../../app.json';
import { darkColors, lightColors } from '../../src/common/theme/colors';

const ios = join(__dirname, '../../ios');
const read = (file) => readFileSync(join(ios, file), 'utf8');
const unquote = (value) => value.replaceAll('"', '');

const info = plist.parse(read('GiftDating/Info.plist'));
const { objects } = xcode.project(join(ios, 'GiftDating.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;
const all = (type) => Object.values(objects[type]).filter((object) => object.isa);
const pathOf = (reference) => unquote(objects.PBXFileReference[reference].path);
const filesIn = (phase) =>
  all(phase)[0].files.map(({ value }) => pathOf(objects.PBXBuildFile[value].fileRef));
const targetSettings = all('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter((settings) => settings.PRODUCT_NAME);

test('the app is a portrait iPhone app under its own name', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  expect(targetSettings.map((settings) => settings.TARGETED_DEVICE_FAMILY)).toEqual([1, 1]);
});

test('a scene starts the component that index.js registers', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(filesIn('PBXSourcesBuildPhase')).toContain('GiftDating/SceneDelegate.swift');
  expect(read('GiftDating/SceneDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
});

test('it explains each permission that it uses, and asks for no other', () => {
  const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  const sentence = expect.stringMatching(/^.{30,}\.$/);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: sentence,
    NSLocationAlwaysAndWhenInUseUsageDescription: sentence,
    NSLocationWhenInUseUsageDescription: sentence,
    NSMicrophoneUsageDescription: sentence,
    NSPhotoLibraryUsageDescription: sentence,
  });
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('both configurations are entitled to push and to Sign in with Apple', () => {
  const entitled = {
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
  };
  expect(
    targetSettings.map((settings) => plist.parse(read(settings.CODE_SIGN_ENTITLEMENTS))),
  ).toEqual([entitled, entitled]);
});

test('the team and Google’s URL scheme come from settings', () => {
  const bases = all('XCBuildConfiguration').map((it) => pathOf(it.baseConfigurationReference));
  expect(bases.filter((file) => file === 'Settings.xcconfig')).toHaveLength(2);
  expect(read('Settings.xcconfig')).toMatch(
    /^DEVELOPMENT_TEAM = \$\(.*\nGOOGLE_URL_SCHEME = \$\(/m,
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['$(GOOGLE_URL_SCHEME)']);
});

test('every file and script that the build uses exists', () => {
  const scripts = all('PBXNativeTarget')[0].buildPhases.flatMap(
    ({ value }) =>
      objects.PBXShellScriptBuildPhase[value]?.shellScript.match(/(?<=SRCROOT\/)[\w/.-]+/) ?? [],
  );
  expect(scripts).toEqual([
    'scripts/copy-firebase-settings.sh',
    'scripts/keep-source-map.sh',
    'scripts/allow-local-networking.sh',
  ]);
  const files = [...filesIn('PBXSourcesBuildPhase'), ...filesIn('PBXResourcesBuildPhase')];
  expect([...files, ...scripts].filter((file) => !existsSync(join(ios, file)))).toEqual([]);
});

test('both fonts are registered; the icon font’s pod bundles its own', () => {
  expect(info.UIAppFonts).toEqual(['Ionicons.ttf', 'Lora-SemiBold.ttf']);
  expect(filesIn('PBXResourcesBuildPhase')).toContain('../assets/fonts/Lora-SemiBold.ttf');
  expect(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')).toBeDefined();
});

test('the privacy manifest is bundled, gives its reasons and declares no tracking', () => {
  const privacy = plist.parse(read('GiftDating/PrivacyInfo.xcprivacy'));
  const collected = privacy.NSPrivacyCollectedDataTypes;
  expect(filesIn('PBXResourcesBuildPhase')).toContain('GiftDating/PrivacyInfo.xcprivacy');
  expect(
    privacy.NSPrivacyAccessedAPITypes.flatMap((it) => it.NSPrivacyAccessedAPITypeReasons),
  ).toEqual(expect.arrayContaining(['C617.1', 'CA92.1', '35F9.1']));
  expect(collected.map((it) => it.NSPrivacyCollectedDataType)).toEqual(
    expect.arrayContaining(
      [
        'Name',
        'EmailAddress',
        'PreciseLocation',
        'SensitiveInfo',
        'PhotosorVideos',
        'CrashData',
      ].map((type) => `NSPrivacyCollectedDataType${type}`),
    ),
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(collected.filter((it) => it.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
});

test('the source allows no cleartext, and stored data stays out of backups', () => {
  expect(info.NSAppTransportSecurity).toBeUndefined();
  expect(read('GiftDating/AppDelegate.swift')).toMatch(
    /^ {4}excludeStoredDataFromBackups\(\)$[^]*isExcludedFromBackup = true/m,
  );
});

test('Firebase and Google sign-in both come from CocoaPods, linked statically', () => {
  expect(read('Podfile')).toMatch(
    /^\$RNFirebaseDisableSPM = true$[^]*^use_frameworks! :linkage => :static$[^]*^target /m,
  );
});

test('React Native is built from source unless the environment says otherwise', () => {
  expect(read('Podfile')).toMatch(/^ENV\['RCT_USE_PREBUILT_RNCORE'\] \|\|= '0'$[^]*^target /m);
});

test('every pod target, resource bundles too, is raised to the app’s iOS version', () => {
  expect(read('Podfile')).toMatch(
    /react_native_post_install[^]*generated_projects\.flat_map\(&:targets\)[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = minimum if/,
  );
  for (const settings of targetSettings) {
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBeGreaterThanOrEqual(15);
  }
});

test('a release keeps a source map under its version, and a debug build does not', () => {
  const { shellScript } = all('PBXShellScriptBuildPhase').find((phase) =>
    phase.shellScript.includes('react-native-xcode.sh'),
  );
  const project = mkdtempSync(join(tmpdir(), 'gift-dating-ios-'));
  cpSync(join(ios, 'scripts'), join(project, 'ios/scripts'), { recursive: true });
  mkdirSync(join(project, 'scripts/xcode'), { recursive: true });
  const bundler = '[ -z "$SOURCEMAP_FILE" ] || touch "$SOURCEMAP_FILE"';
  writeFileSync(join(project, 'scripts/xcode/with-environment.sh'), bundler, { mode: 0o755 });
  for (const [CONFIGURATION, CURRENT_PROJECT_VERSION] of Object.entries({ Debug: 6, Release: 7 })) {
    const paths = {
      PATH: process.env.PATH,
      SRCROOT: join(project, 'ios'),
      REACT_NATIVE_PATH: project,
    };
    const env = { ...paths, CONFIGURATION, CURRENT_PROJECT_VERSION, MARKETING_VERSION: '2.0' };
    expect(spawnSync('sh', ['-c', JSON.parse(shellScript)], { env }).status).toBe(0);
  }
  expect(readdirSync(join(project, 'sourcemaps'))).toEqual(['ios-2.0-7.map']);
  rmSync(project, { recursive: true });
});

test('the icon is 1024 pixels square with no alpha channel', () => {
  const png = readFileSync(join(ios, 'GiftDating/Images.xcassets/AppIcon.appiconset/icon.png'));
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
});

test('the launch screen has the theme’s background, light and dark', () => {
  const { colors } = JSON.parse(
    read('GiftDating/Images.xcassets/Background.colorset/Contents.json'),
  );
  const toHex = ({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '');
  expect(colors.map(({ color }) => toHex(color.components))).toEqual([
    lightColors.background,
    darkColors.background,
  ]);
  expect(read('GiftDating/LaunchScreen.storyboard')).toContain(
    '"backgroundColor" name="Background"',
  );
});

test.each([
  { configuration: 'Debug', present: false, status: 0 },
  { configuration: 'Release', present: false, status: 1 },
  { configuration: 'Release', present: true, status: 0 },
])('Firebase’s file: %j', ({ configuration, present, status }) => {
  const root = mkdtempSync(join(tmpdir(), 'xcode build '));
  ['GiftDating', 'App'].forEach((folder) => mkdirSync(join(root, folder)));
  if (present) writeFileSync(join(root, 'GiftDating/GoogleService-Info.plist'), '');

  const result = spawnSync('sh', [join(ios, 'scripts/copy-firebase-settings.sh')], {
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      SRCROOT: root,
      TARGET_BUILD_DIR: root,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'App',
    },
  });
  const bundled = existsSync(join(root, 'App/GoogleService-Info.plist'));
  rmSync(root, { recursive: true });

  expect({ status: result.status, bundled }).toEqual({ status, bundled: present });
});
