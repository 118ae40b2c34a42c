import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../package.json';
import {
  IOS_DIRECTORY,
  listSourceFiles,
  readTarget,
  xcodeProject,
} from './readXcodeProject';

const APP_GROUP = 'group.app.circlet';

const IPHONE_SETTINGS = {
  SDKROOT: 'iphoneos',
  TARGETED_DEVICE_FAMILY: 1,
  IPHONEOS_DEPLOYMENT_TARGET: '17.0',
};

const WATCH_SETTINGS = {
  SDKROOT: 'watchos',
  TARGETED_DEVICE_FAMILY: 4,
  WATCHOS_DEPLOYMENT_TARGET: '10.0',
};

const TARGETS = [
  {
    name: 'Circlet',
    bundleId: 'app.circlet.ios',
    platformSettings: IPHONE_SETTINGS,
    sharedDirectories: ['Entities', 'Health', 'Inbox', 'Support'],
  },
  {
    name: 'CircletWidgets',
    bundleId: 'app.circlet.ios.widgets',
    platformSettings: IPHONE_SETTINGS,
    sharedDirectories: ['Entities', 'Inbox', 'Support', 'Views', 'Widgets'],
  },
  {
    name: 'CircletWatch',
    bundleId: 'app.circlet.ios.watchkitapp',
    platformSettings: WATCH_SETTINGS,
    sharedDirectories: ['Health', 'Support', 'Views'],
  },
  {
    name: 'CircletWatchWidgets',
    bundleId: 'app.circlet.ios.watchkitapp.widgets',
    platformSettings: WATCH_SETTINGS,
    sharedDirectories: ['Entities', 'Support', 'Views', 'Widgets'],
  },
];

const PLUGINS_DESTINATION = {dstSubfolderSpec: 13, dstPath: ''};
const WATCH_DESTINATION = {
  dstSubfolderSpec: 16,
  dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
};

function readIosFile(filePath) {
  return readFileSync(path.join(IOS_DIRECTORY, filePath));
}

describe.each(TARGETS)(
  '$name',
  ({name, bundleId, platformSettings, sharedDirectories}) => {
    const target = readTarget(name);

    it('compiles every source file in its own and its shared directories', () => {
      const directories = sharedDirectories.map(
        directory => `Shared/${directory}`,
      );

      expect(target.sourcePaths).toEqual(
        listSourceFiles([name, ...directories]),
      );
    });

    // The Swift compiler rejects two files of the same name in one module.
    it('has unique source file names', () => {
      const fileNames = target.sourcePaths.map(filePath =>
        path.basename(filePath),
      );

      expect(fileNames).toEqual([...new Set(fileNames)]);
    });

    it('links CircletCore', () => {
      expect(target.packageNames).toEqual(['CircletCore']);
    });

    it.each(['Debug', 'Release'])(
      'has its bundle id, platform and version in %s',
      configurationName => {
        expect(readTarget(name, configurationName).buildSettings).toMatchObject(
          {
            ...platformSettings,
            PRODUCT_BUNDLE_IDENTIFIER: bundleId,
            MARKETING_VERSION: version,
          },
        );
      },
    );

    it('is entitled to the App Group', () => {
      expect(
        target.entitlements['com.apple.security.application-groups'],
      ).toEqual([APP_GROUP]);
    });

    it('bundles its privacy manifest', () => {
      expect(target.resourcePaths).toContain(`${name}/PrivacyInfo.xcprivacy`);
    });

    it('has a shared scheme', () => {
      const scheme = readIosFile(
        `Circlet.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`,
      );

      expect(scheme.toString()).toContain(
        `BlueprintIdentifier = "${target.id}"`,
      );
    });
  },
);

it('compiles every shared source file in some target', () => {
  const compiledPaths = TARGETS.flatMap(
    ({name}) => readTarget(name).sourcePaths,
  );

  expect(compiledPaths).toEqual(
    expect.arrayContaining(listSourceFiles(['Shared'])),
  );
});

it('references no missing file, except those that CocoaPods generates', () => {
  const missingPaths = [...xcodeProject.values()]
    .filter(
      ({props}) =>
        props.isa === 'PBXFileReference' && props.sourceTree === '<group>',
    )
    .map(fileReference => fileReference.getRealPath())
    .filter(filePath => !filePath.includes('/Pods/') && !existsSync(filePath));

  expect(missingPaths).toEqual([]);
});

it.each([
  ['Circlet', 'CircletWidgets.appex', PLUGINS_DESTINATION],
  ['Circlet', 'CircletWatch.app', WATCH_DESTINATION],
  ['CircletWatch', 'CircletWatchWidgets.appex', PLUGINS_DESTINATION],
])('%s builds and embeds %s', (hostName, productName, destination) => {
  const host = readTarget(hostName);

  expect(host.dependencyNames).toContain(path.parse(productName).name);
  expect(host.embeddedProducts).toContainEqual({productName, ...destination});
});

// Xcode reports a dependency cycle when an embed phase follows this script.
it.each(['Embed Foundation Extensions', 'Embed Watch Content'])(
  'runs %s before bundling JavaScript',
  phaseName => {
    const {buildPhaseNames} = readTarget('Circlet');
    const scriptIndex = buildPhaseNames.indexOf(
      'Bundle React Native code and images',
    );

    expect(buildPhaseNames.slice(0, scriptIndex)).toContain(phaseName);
  },
);

it('opens the entitled App Group in Swift', () => {
  const source = readIosFile('Shared/Support/DeviceStorage+AppGroup.swift');

  expect(source.toString()).toContain(`"${APP_GROUP}"`);
});

it.each(['Circlet', 'CircletWatch'])('%s may read HealthKit', name => {
  expect(readTarget(name)).toMatchObject({
    entitlements: {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    },
    infoPlist: {
      NSHealthShareUsageDescription: expect.any(String),
      NSHealthUpdateUsageDescription: expect.any(String),
    },
  });
});

it('entitles the app to push notifications and Sign in with Apple', () => {
  expect(readTarget('Circlet').entitlements).toMatchObject({
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
  });
});

it.each(['CircletWidgets', 'CircletWatchWidgets'])(
  '%s is a WidgetKit extension',
  name => {
    expect(readTarget(name).infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  },
);

it('pairs the watch app with the phone app', () => {
  expect(readTarget('CircletWatch').infoPlist).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: 'app.circlet.ios',
  });
});

it('gives the watch app the icon of the phone app', () => {
  const phoneIcon = readIosFile(
    'Circlet/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const watchIcon = readIosFile(
    'CircletWatch/Assets.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(watchIcon.equals(phoneIcon)).toBe(true);
});

it('bundles each registered font, except the one that the Ionicons pod copies', () => {
  const {infoPlist, resourcePaths} = readTarget('Circlet');
  const resourceNames = resourcePaths.map(filePath => path.basename(filePath));

  expect(
    infoPlist.UIAppFonts.filter(fontName => !resourceNames.includes(fontName)),
  ).toEqual(['Ionicons.ttf']);
});
