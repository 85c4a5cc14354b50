/** The version number that users know, by API level. */
export const ANDROID_VERSIONS = new Map([
  [26, '8'],
  [27, '8.1'],
  [28, '9'],
  [29, '10'],
  [30, '11'],
  [31, '12'],
  [32, '12L'],
  [33, '13'],
  [34, '14'],
  [35, '15'],
  [36, '16'],
]);

export function getAndroidVersion(apiLevel: number): string {
  return ANDROID_VERSIONS.get(apiLevel) ?? `API ${apiLevel}`;
}
