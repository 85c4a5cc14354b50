import { XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  findCaptures,
  listResourceFiles,
  MODULE_MANIFEST_PATH,
  MODULE_ROOT,
  readKotlinFile,
  readKotlinSources,
  readText,
} from './support/moduleFiles';

const EXPO_SOURCE_ROOT = path.join(
  path.dirname(require.resolve('expo-modules-core/package.json')),
  'android/src/main/java',
);

const kotlinSources = readKotlinSources();
const expoSources = readKotlinSources(EXPO_SOURCE_ROOT);
const resourceFiles = listResourceFiles();
const allKotlin = kotlinSources.join('\n');
const allXml = [MODULE_MANIFEST_PATH, ...resourceFiles]
  .map((filePath) => readText(filePath))
  .join('\n');

function isDeclared(qualifiedName, sources) {
  const [, packageName, name] = qualifiedName.match(/(.+)\.(\w+)/);
  const declarationPattern = new RegExp(`\\b(class |interface |object |fun .*\\b)${name}\\b`);
  return sources.some(
    (source) => source.includes(`package ${packageName}\n`) && declarationPattern.test(source),
  );
}

/** Returns names such as "string/service_name". */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const xml = readText(filePath);
  if (type === 'values') {
    return [...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, tag, name]) => `${tag}/${name}`);
  }
  return [`${type}/${path.basename(filePath, '.xml')}`, ...findCaptures(xml, /"@\+(id\/\w+)"/g)];
}

test('every class that the manifest or the module config names exists', () => {
  const declarations = allXml + readText(MODULE_ROOT, 'expo-module.config.json');
  const classNames = findCaptures(declarations, /"(app\.knurl\.[\w.]+)"/g);
  expect(classNames).not.toHaveLength(0);
  expect(classNames.filter((name) => !isDeclared(name, kotlinSources))).toEqual([]);
});

test('the resources that are named are exactly those that are defined', () => {
  const namedResources = [
    ...findCaptures(allKotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...findCaptures(allXml, /"@(\w+\/\w+)"/g),
  ];
  expect(new Set(namedResources)).toEqual(new Set(resourceFiles.flatMap(listDefinedResources)));
});

test('the R class is imported from the namespace of the Gradle module', () => {
  const namespaces = findCaptures(
    readText(MODULE_ROOT, 'android/build.gradle'),
    /namespace '(.+)'/g,
  );
  expect([...new Set(findCaptures(allKotlin, /^import (.+)\.R$/gm))]).toEqual(namespaces);
});

test.each(resourceFiles.map((filePath) => path.relative(MODULE_ROOT, filePath)))(
  '%s is well-formed XML',
  async (relativePath) => {
    await expect(XML.parseXMLAsync(readText(MODULE_ROOT, relativePath))).resolves.toBeTruthy();
  },
);

test('no string resource has an unescaped apostrophe, which the resource compiler rejects', () => {
  const texts = findCaptures(allXml, />([^<]+)<\/(?:string|item)>/g);
  expect(texts.filter((text) => /(?<!\\)'/.test(text))).toEqual([]);
});

test('every import from Expo exists in the installed version', () => {
  const importedNames = findCaptures(allKotlin, /^import (expo\..+)$/gm);
  const isJavaClass = (name) =>
    existsSync(`${path.join(EXPO_SOURCE_ROOT, ...name.split('.'))}.java`);
  expect(importedNames).not.toHaveLength(0);
  expect(
    importedNames.filter((name) => !isJavaClass(name) && !isDeclared(name, expoSources)),
  ).toEqual([]);
});

test('every function of the module definition exists in the installed version of Expo', () => {
  const [, definition] = readKotlinFile('android/bridge/InputServiceModule.kt').split(
    'ModuleDefinition {',
  );
  const functionNames = findCaptures(definition, /^ {8}([A-Z]\w+)(?:\(| \{)/gm);
  const allExpo = expoSources.join('\n');
  expect(functionNames).not.toHaveLength(0);
  expect(functionNames.filter((name) => !allExpo.includes(`fun ${name}(`))).toEqual([]);
});

// Against SDK 35 or later these resolve to members of java.util.List, which older phones lack.
test('no Kotlin file calls a list method that Android 15 added', () => {
  const callPattern = /(?:\.|::)(removeFirst|removeLast|getFirst|getLast|reversed)\b/g;
  expect(findCaptures(allKotlin, callPattern)).toEqual([]);
});
