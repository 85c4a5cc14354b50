import { createActionFactory, joinSummary, reportIf } from '../defineAction';
import { createIntent } from '../intents/createIntent';
import { compileExtra, defineExtras, splitCommaList } from '../intents/extras';
import { getIntentAccesses } from '../intents/intentAccesses';
import { defineChoice } from '../params/choiceParams';
import { defineNumber } from '../params/numberParams';
import { allowEmpty, preprocessParam } from '../params/param';
import { abbreviateText, defineText, type TextOptions } from '../params/textParams';

const defineAction = createActionFactory('Intent');

const MAX_FLAGS = 2 ** 31 - 1;
const TARGET_LABELS = { ACTIVITY: 'Activity', SERVICE: 'Service', BROADCAST: 'Broadcast' };

function defineCode(options: TextOptions) {
  return allowEmpty(defineText({ format: 'CODE', ...options }), 'None');
}

function createSuggestions(prefix: string, names: string[]) {
  return names.map((name) => ({ value: `${prefix}.${name}`, label: name }));
}

/** A hand-written backup may hold a JSON array where the form stores comma-separated text. */
function joinTextList(value: unknown): unknown {
  const isTextList = Array.isArray(value) && value.every((item) => typeof item === 'string');
  return isTextList ? value.join(', ').trim() : value;
}

function isFlag(value: unknown): value is number {
  return typeof value === 'number' && (value & MAX_FLAGS) === value;
}

function combineFlagList(value: unknown): unknown {
  const isFlagList = Array.isArray(value) && value.every(isFlag);
  return isFlagList ? value.reduce((flags, flag) => flags | flag, 0) : value;
}

/** Accepts the class as "com.example.Main", ".Main", "Main" or "com.example/.Main". */
function resolveComponent(params: { packageName?: string; class?: string }) {
  const [name, packageName = params.packageName] = params.class?.split('/').reverse() ?? [];
  if (name === undefined) return { packageName };
  const isQualified = name.indexOf('.') > 0;
  return {
    packageName,
    className: isQualified ? name : `${packageName}.${name.replace(/^\./, '')}`,
  };
}

export const SEND_INTENT_ACTION = defineAction({
  type: 'SEND_INTENT',
  label: 'Send intent',
  description: 'Starts an activity or service, or sends a broadcast.',
  icon: 'send',
  searchWords: 'broadcast activity service tasker automation',
  params: {
    target: defineChoice({ label: 'Target', choices: TARGET_LABELS, initialValue: 'ACTIVITY' }),
    action: defineCode({
      label: 'Action',
      suggestions: createSuggestions('android.intent.action', ['VIEW', 'MAIN', 'SEND']),
    }),
    packageName: defineCode({
      label: 'Package',
      hint: 'Example: com.example.app',
      rule: {
        isValid: (text) => /^[a-z]\w*(\.\w+)*$/i.test(text),
        message: 'Enter a package such as com.example.app',
      },
    }),
    class: defineCode({
      label: 'Class',
      hint: 'Example: .MainActivity',
      rule: {
        isValid: (text) => /^([\w.]+\/)?\.?[^\s./]+(\.[^\s./]+)*$/.test(text),
        message: 'Enter a class such as .MainActivity',
      },
    }),
    data: defineCode({ label: 'Data URI' }),
    mime: defineCode({ label: 'MIME type', hint: 'Example: text/plain' }),
    categories: preprocessParam(
      defineCode({
        label: 'Categories',
        hint: 'Put commas between several.',
        defaultValue: '',
        suggestions: createSuggestions('android.intent.category', [
          'DEFAULT',
          'BROWSABLE',
          'LAUNCHER',
        ]),
      }),
      joinTextList,
    ),
    flags: preprocessParam(
      defineNumber({
        label: 'Flags',
        hint: "The sum of Android's Intent flags.",
        min: 0,
        max: MAX_FLAGS,
        defaultValue: 0,
      }),
      combineFlagList,
    ),
    extras: defineExtras(),
  },
  checkParams(params) {
    const { packageName, className } = resolveComponent(params);
    const hasOtherPackage = params.packageName !== undefined && params.packageName !== packageName;
    return [
      ...reportIf(
        !params.action && !className,
        'action',
        'Enter an action, or a package and a class',
      ),
      ...reportIf(
        className !== undefined && !packageName,
        'packageName',
        'Enter the package that holds this class',
      ),
      ...reportIf(hasOtherPackage, 'class', 'This class names a different package'),
    ];
  },
  checkOnPhone: (params) =>
    reportIf(
      params.target === 'SERVICE' && !resolveComponent(params).packageName,
      'packageName',
      'Android starts a service only if you name its package',
    ),
  getExtraAccesses: ({ action }) => getIntentAccesses(action),
  summarize: (params) =>
    joinSummary(TARGET_LABELS[params.target], abbreviateText(params.action ?? params.class ?? '')),
  run: (params) =>
    createIntent(params.action, {
      target: params.target,
      ...resolveComponent(params),
      data: params.data,
      // Intent filters compare MIME types by case, and declare them in lower case.
      mimeType: params.mime?.toLowerCase(),
      categories: splitCommaList(params.categories ?? '').filter((category) => category !== ''),
      flags: params.flags,
      extras: params.extras.map(compileExtra),
    }),
});
