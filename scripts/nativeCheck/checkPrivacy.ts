// Holds both manifests to the privacy statement: foreground location only, no
// backups, no tracking, and no collected data that is linked to the user.

import { isDeepStrictEqual } from 'node:util';
import { readFileSync as readPlist } from 'simple-plist';
import {
  ANDROID_MANIFEST_PATH,
  ANDROID_SOURCE_DIRECTORY,
  INFO_PLIST_PATH,
  IOS_SOURCE_DIRECTORY,
  readXml,
} from './projectFiles';

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: unknown[];
}

const ANDROID_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
].map(name => `android.permission.${name}`);

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// The trip planner's two points, and the street of the collection lookup.
const COLLECTED_DATA_TYPES = ['PreciseLocation', 'CoarseLocation'].map(
  name => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
    ],
  })
);

function compareSetting(
  name: string,
  actual: unknown,
  expected: unknown
): string[] {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [
        `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
      ];
}

function checkAndroidManifest(): string[] {
  const manifest = readXml(ANDROID_MANIFEST_PATH);
  const [application] = manifest.getElementsByTagName('application');
  const permissions = [...manifest.getElementsByTagName('uses-permission')]
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute('android:name'));
  return [
    ...compareSetting('uses-permission', permissions, ANDROID_PERMISSIONS),
    ...compareSetting(
      'allowBackup',
      application?.getAttribute('android:allowBackup'),
      'false'
    ),
    ...compareSetting(
      'dataExtractionRules',
      application?.getAttribute('android:dataExtractionRules'),
      '@xml/data_extraction_rules'
    ),
  ];
}

function checkAndroidExtractionRules(): string[] {
  const rules = readXml(
    `${ANDROID_SOURCE_DIRECTORY}/res/xml/data_extraction_rules.xml`
  );
  return ['cloud-backup', 'device-transfer'].flatMap(sectionName => {
    const [section] = rules.getElementsByTagName(sectionName);
    const domains = [...(section?.getElementsByTagName('exclude') ?? [])].map(
      element => element.getAttribute('domain')
    );
    return compareSetting(`${sectionName} exclude`, domains, STORAGE_DOMAINS);
  });
}

function checkInfoPlist(): string[] {
  const info = readPlist<Record<string, unknown>>(INFO_PLIST_PATH);
  const usageKeys = Object.keys(info).filter(
    key => key.endsWith('UsageDescription') && info[key] !== ''
  );
  return [
    ...compareSetting('The list of usage descriptions', usageKeys, [
      'NSLocationWhenInUseUsageDescription',
    ]),
    ...compareSetting('UIBackgroundModes', info.UIBackgroundModes, undefined),
  ];
}

function checkIosPrivacyManifest(): string[] {
  const manifest = readPlist<PrivacyManifest>(
    `${IOS_SOURCE_DIRECTORY}/PrivacyInfo.xcprivacy`
  );
  return [
    ...compareSetting('NSPrivacyTracking', manifest.NSPrivacyTracking, false),
    ...compareSetting(
      'NSPrivacyCollectedDataTypes',
      manifest.NSPrivacyCollectedDataTypes,
      COLLECTED_DATA_TYPES
    ),
  ];
}

export function checkPrivacy(): string[] {
  return [
    ...checkAndroidManifest(),
    ...checkAndroidExtractionRules(),
    ...checkInfoPlist(),
    ...checkIosPrivacyManifest(),
  ];
}
