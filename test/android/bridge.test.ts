import { requireNativeModule } from 'expo';

import { nativeInputService } from '../../services/bindings/nativeInputService';
import { ACCESSES } from '../../services/common/access';
import { SERVICE_OFF } from '../../services/input/InputService';
import { findCaptures, readKotlinFile, readKotlinSources } from './support/moduleFiles';
import { getTypeText, listMembers } from './support/typeDeclarations';

// Each function of the native module returns its own name and arguments.
jest.mock('expo', () => ({
  requireNativeModule: jest.fn(
    () =>
      new Proxy(
        {},
        {
          get:
            (_, name) =>
            (...args) => ({ name, args }),
        },
      ),
  ),
}));

const SAMPLE_ARGUMENTS = {
  string: 'text',
  number: 1,
  boolean: true,
  SettingsPage: 'APP_INFO',
  CompiledLayout: { id: 'layout' },
  CompiledAction: { id: 'action' },
  CompiledMacro: { actions: [] },
};
const KOTLIN_TYPES = { string: 'String', number: 'Int', boolean: 'Boolean' };

const allKotlin = readKotlinSources().join('\n');
const moduleSource = readKotlinFile('android/bridge/InputServiceModule.kt');
const calls = listMembers('InputService').filter(({ name }) => name !== 'addListener');

function listMemberNames(typeName) {
  return listMembers(typeName).map(({ name }) => name);
}

function listKotlinParameterTypes(functionName) {
  const [header] = findCaptures(
    moduleSource,
    new RegExp(`AsyncFunction\\("${functionName}"\\) \\{(.*)`, 'g'),
  );
  return findCaptures(header, /\w+: (\w+)/g).filter((type) => type !== 'Promise');
}

function listKotlinEnumEntries(enumName) {
  const [body] = findCaptures(allKotlin, new RegExp(`enum class ${enumName} \\{([^;}]+)`, 'g'));
  return body.match(/\w+/g);
}

/** Lists the map keys that are written in a function, which ends at the first blank line. */
function listKotlinPayloadFields(relativePath, functionName) {
  const [body] = readKotlinFile(relativePath).split(`fun ${functionName}(`)[1].split('\n\n');
  return findCaptures(body, /"(\w+)" to /g);
}

function listStringLiterals(typeText) {
  return findCaptures(typeText, /'(\w+)'/g);
}

test('the binding requires the module by the name that Kotlin gives it', () => {
  expect(requireNativeModule.mock.calls).toEqual([
    findCaptures(moduleSource, /\bName\("(\w+)"\)/g),
  ]);
});

test('Kotlin defines exactly the calls of InputService', () => {
  expect(findCaptures(moduleSource, /AsyncFunction\("(\w+)"\)/g).sort()).toEqual(
    calls.map(({ name }) => name).sort(),
  );
});

test.each(calls)('$name sends the argument types that Kotlin takes', ({ name, parameterTypes }) => {
  const nativeCall = nativeInputService[name](
    ...parameterTypes.map((type) => SAMPLE_ARGUMENTS[type]),
  );
  expect(nativeCall.name).toBe(name);
  expect(nativeCall.args).toHaveLength(parameterTypes.length);
  expect(nativeCall.args.map((arg) => KOTLIN_TYPES[typeof arg])).toEqual(
    listKotlinParameterTypes(name),
  );
});

test('the module declares exactly the events of InputService', () => {
  const [eventList] = findCaptures(moduleSource, /\bEvents\(([^)]+)\)/g);
  expect(findCaptures(eventList, /"(\w+)"/g)).toEqual(listMemberNames('InputServiceEvents'));
});

test('Kotlin emits every event of InputService', () => {
  const emittedNames = [
    ...readKotlinFile('engine/service/ServiceEvents.kt').matchAll(/([A-Z_]+)\("(\w+)"\)/g),
  ]
    .filter(([, entry]) => allKotlin.includes(`Event(BridgeEvent.${entry}`))
    .map(([, , eventName]) => eventName);
  expect(emittedNames).toEqual(listMemberNames('InputServiceEvents'));
});

test.each([
  ['ServiceState', 'android/bridge/ServiceStateReader.kt', 'readState'],
  ['InputDevice', 'android/bridge/ServiceStateReader.kt', 'readInputDevices'],
  ['RecordedKeyEvent', 'engine/RecordedKeyEvent.kt', 'encodeRecordedKey'],
  ['JournalEntry', 'engine/service/Journal.kt', 'encodeJournalEntries'],
  ['InstalledApp', 'android/bridge/InstalledContent.kt', 'listApps'],
  ['LabelledId', 'android/bridge/InstalledContent.kt', 'listKeyboards'],
  ['LabelledId', 'android/bridge/InstalledContent.kt', 'listSounds'],
  ['AppShortcut', 'android/bridge/ShortcutRequest.kt', 'readShortcut'],
])('%s has the fields that %s writes in %s', (typeName, relativePath, functionName) => {
  expect(listKotlinPayloadFields(relativePath, functionName)).toEqual(listMemberNames(typeName));
});

test.each([
  ['ServiceState', 'accessibility', 'ServiceHealth'],
  ['KeyImitation', 'otherKeys', 'KeyReach'],
  ['ServiceState', 'keyboard', 'ComponentState'],
  ['ServiceState', 'sideKey', 'ComponentState'],
  ['ServiceState', 'mouseCapture', 'MouseCaptureState'],
  ['InputServiceEvents', 'unsupportedInput', 'UnsupportedInput'],
])('%s.%s has the values of the Kotlin enum %s', (typeName, memberName, enumName) => {
  const member = listMembers(typeName).find(({ name }) => name === memberName);
  expect(listKotlinEnumEntries(enumName)).toEqual(listStringLiterals(member.type));
});

test('Kotlin knows every access', () => {
  expect(listKotlinEnumEntries('Access')).toEqual(ACCESSES);
});

test('Kotlin knows every other settings page', () => {
  expect(listKotlinEnumEntries('SystemPage')).toEqual(
    listStringLiterals(getTypeText('SettingsPage')),
  );
});

test('Kotlin rejects with the code that isServiceOffError tests for', () => {
  expect(readKotlinFile('android/bridge/Promises.kt')).toContain(
    `CodedException("${SERVICE_OFF}",`,
  );
});
