import { getActionDefinition } from '../../services/actions/registry';
import { TEST_CONTEXT } from '../support/builders';
import { getSampleParams } from '../support/sampleActions';

export const TEST_NAMES = {
  getAppName: (packageName) => `App ${packageName}`,
  getKeyMapName: (keyMapId) => `Key map ${keyMapId}`,
  getLayoutName: (layoutId) => `Layout ${layoutId}`,
};

export function validateAction(type, params, contextOverrides = {}) {
  return getActionDefinition(type).validate(params, { ...TEST_CONTEXT, ...contextOverrides });
}

/** Returns the path of each validation error, such as "end.x". */
export function getErrorPaths(type, params, contextOverrides = {}) {
  return validateAction(type, params, contextOverrides).map(({ path }) => path.join('.'));
}

/** Asserts that `params` are valid, and returns their native call. */
export function compileCall(type, params = {}, contextOverrides = {}) {
  expect(validateAction(type, params, contextOverrides)).toEqual([]);
  return getActionDefinition(type).run(params, { ...TEST_CONTEXT, ...contextOverrides });
}

/** Returns an activity intent call with no categories, flags or extras, unless `fields` has them. */
export function buildIntent(action, fields = {}) {
  return {
    call: 'intent',
    target: 'ACTIVITY',
    action,
    categories: [],
    flags: 0,
    extras: [],
    ...fields,
  };
}

export function buildExtra(key, type, ...values) {
  return { key, type, values };
}

/** Defines one test for each `[type, params, expectedCall]`. */
export function testCalls(cases) {
  test.each(cases)('%s with %j compiles to its native call', (type, params, expectedCall) => {
    expect(compileCall(type, params)).toEqual(expectedCall);
  });
}

/** Defines one test for each `[type, paramName, validValue, invalidValue]`. */
export function testLimits(cases) {
  test.each(cases)('%s: %s accepts %j and rejects %j', (type, name, validValue, invalidValue) => {
    const validateValue = (value) =>
      validateAction(type, { ...getSampleParams(type), [name]: value });
    expect(validateValue(validValue)).toEqual([]);
    expect(validateValue(invalidValue).map(({ path }) => path[0])).toEqual([name]);
  });
}
