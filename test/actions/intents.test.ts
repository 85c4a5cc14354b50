import {
  buildExtra,
  buildIntent,
  compileCall,
  getErrorPaths,
  testCalls,
  testLimits,
} from './actionCalls';

const packageName = 'com.example';

describe('SEND_INTENT', () => {
  const buildParams = (type, value) => ({
    target: 'BROADCAST',
    action: 'a.GO',
    extras: [{ key: 'k', type, value }],
  });

  test('every field reaches the call', () => {
    const params = {
      target: 'SERVICE',
      action: 'a.GO',
      packageName,
      class: '.Sync',
      data: 'content://a/1',
      mime: 'text/plain',
      categories: ['a.ONE', 'a.TWO'],
      flags: 32,
      extras: [{ key: 'k', type: 'STRING', value: 'v' }],
    };
    expect(compileCall('SEND_INTENT', params)).toEqual({
      call: 'intent',
      target: 'SERVICE',
      action: 'a.GO',
      packageName,
      className: 'com.example.Sync',
      data: 'content://a/1',
      mimeType: 'text/plain',
      categories: ['a.ONE', 'a.TWO'],
      flags: 32,
      extras: [buildExtra('k', 'STRING', 'v')],
    });
  });

  test('a MIME type is sent in lower case', () => {
    const params = { target: 'ACTIVITY', action: 'a.GO', mime: 'Text/Plain' };
    expect(compileCall('SEND_INTENT', params).mimeType).toBe('text/plain');
  });

  test.each([
    { packageName, class: 'com.example.Main' },
    { packageName, class: 'Main' },
    { packageName, className: '.Main' },
    { class: 'com.example/.Main' },
  ])('the component %j needs no action and is fully qualified', (component) => {
    expect(compileCall('SEND_INTENT', { target: 'ACTIVITY', ...component })).toEqual(
      buildIntent(undefined, { packageName, className: 'com.example.Main' }),
    );
  });

  test.each([
    [{ action: 'a.GO' }, 'target'],
    [{ target: 'ACTIVITY', action: '  ' }, 'action'],
    [{ target: 'ACTIVITY', packageName }, 'action'],
    [{ target: 'ACTIVITY', class: '.Main' }, 'packageName'],
    [{ target: 'ACTIVITY', packageName, class: 'org.other/.Main' }, 'class'],
    [{ target: 'SERVICE', action: 'a.GO' }, 'packageName'],
  ])('%j has an error at %s', (params, path) => {
    expect(getErrorPaths('SEND_INTENT', params)).toEqual([path]);
  });

  test.each([
    ['STRING', ' a, b ', [' a, b ']],
    ['STRING', '', ['']],
    ['BOOLEAN', 'True', ['true']],
    ['BOOLEAN', false, ['false']],
    ['INT', ' +007 ', ['7']],
    ['INT', 5, ['5']],
    ['LONG', '9007199254740993', ['9007199254740993']],
    ['DOUBLE', '.5', ['0.5']],
    ['STRING_ARRAY', 'a, b', ['a', 'b']],
    ['INT_ARRAY', '1,-2', ['1', '-2']],
    ['INT_ARRAY', '', []],
  ])('a %s extra typed as %j sends %j', (type, value, values) => {
    expect(compileCall('SEND_INTENT', buildParams(type, value)).extras).toEqual([
      { key: 'k', type, values },
    ]);
  });

  test.each([
    ['BYTE', '127', '128'],
    ['BYTE', '-128', '-129'],
    ['SHORT', '32767', '32768'],
    ['SHORT', '-32768', '-32769'],
    ['INT', '2147483647', '2147483648'],
    ['INT', '-2147483648', '-2147483649'],
    ['INT', '1', '1.5'],
    ['INT', '0', ''],
    ['LONG', '9223372036854775807', '9223372036854775808'],
    ['LONG', '-9223372036854775808', '-9223372036854775809'],
    ['LONG', 2 ** 53 - 1, 2 ** 53],
    ['FLOAT', '3.4e38', '3.5e38'],
    ['DOUBLE', '1e308', '1e309'],
    ['DOUBLE', '1.5', '1,5'],
    ['CHAR', 'é', '😀'],
    ['BOOLEAN', 'false', 'yes'],
    ['BYTE_ARRAY', '1,127', '1,128'],
  ])('a %s extra accepts %j and rejects %j', (type, validValue, invalidValue) => {
    expect(getErrorPaths('SEND_INTENT', buildParams(type, validValue))).toEqual([]);
    expect(getErrorPaths('SEND_INTENT', buildParams(type, invalidValue))).toEqual([
      'extras.0.value',
    ]);
  });

  test.each(['', 'k'])('a second extra with the key %j is rejected', (key) => {
    const params = buildParams('INT', '1');
    params.extras.push({ key, type: 'INT', value: '2' });
    expect(getErrorPaths('SEND_INTENT', params)).toEqual(['extras.1.key']);
  });
});

describe('common intents', () => {
  testCalls([
    [
      'OPEN_URL',
      { uri: 'https://example.com', packageName },
      buildIntent('android.intent.action.VIEW', { data: 'https://example.com', packageName }),
    ],
    ['OPEN_SETTINGS', {}, buildIntent('android.settings.SETTINGS')],
    [
      'OPEN_SETTINGS',
      { page: 'android.settings.VPN_SETTINGS' },
      buildIntent('android.settings.VPN_SETTINGS'),
    ],
    [
      'OPEN_SETTINGS',
      { page: 'ACTION_WIFI_SETTINGS' },
      buildIntent('android.settings.WIFI_SETTINGS'),
    ],
    [
      'WEB_SEARCH',
      { query: 'tides' },
      buildIntent('android.intent.action.WEB_SEARCH', {
        extras: [buildExtra('query', 'STRING', 'tides')],
      }),
    ],
    ['DIAL', {}, buildIntent('android.intent.action.DIAL')],
    [
      'DIAL',
      { number: '*#06#' },
      buildIntent('android.intent.action.DIAL', { data: 'tel:*%2306%23' }),
    ],
    [
      'COMPOSE_SMS',
      { number: '555-0123', body: 'Late' },
      buildIntent('android.intent.action.SENDTO', {
        data: 'smsto:5550123',
        extras: [buildExtra('sms_body', 'STRING', 'Late')],
      }),
    ],
    [
      'COMPOSE_EMAIL',
      { to: 'ana@example.com', subject: 'Q&A', body: 'a b' },
      buildIntent('android.intent.action.SENDTO', {
        data: 'mailto:ana@example.com?subject=Q%26A&body=a%20b',
      }),
    ],
    [
      'SHOW_PLACE',
      { address: 'Café & Bar' },
      buildIntent('android.intent.action.VIEW', { data: 'geo:0,0?q=Caf%C3%A9%20%26%20Bar' }),
    ],
    [
      'SHOW_PLACE',
      { address: '-33.86, 151.21' },
      buildIntent('android.intent.action.VIEW', { data: 'geo:-33.86,151.21?q=-33.86,151.21' }),
    ],
    [
      'SHOW_PLACE',
      { address: '\ud800' },
      buildIntent('android.intent.action.VIEW', { data: 'geo:0,0?q=%EF%BF%BD' }),
    ],
    [
      'SHARE_TEXT',
      { text: 'Hi' },
      buildIntent('android.intent.action.SEND', {
        mimeType: 'text/plain',
        extras: [buildExtra('android.intent.extra.TEXT', 'STRING', 'Hi')],
      }),
    ],
  ]);

  test.each([
    [' example.com ', 'https://example.com'],
    ['example.com:8080/a b?to=c@d', 'https://example.com:8080/a%20b?to=c@d'],
    ['Https://example.com/A', 'https://example.com/A'],
    ['spotify:track:1', 'spotify:track:1'],
    ['com.example.app://open', 'com.example.app://open'],
    ['tel:5550123', 'tel:5550123'],
    ['ana.lee@example.com', 'mailto:ana.lee@example.com'],
  ])('the link %j opens %s', (uri, data) => {
    expect(compileCall('OPEN_URL', { uri }).data).toBe(data);
  });

  test.each(['', 'two words', 'example', 'https://'])('%j is not a link', (uri) => {
    expect(getErrorPaths('OPEN_URL', { uri })).toEqual(['uri']);
  });

  test.each([
    'ana@example.com, bo@example.com',
    'ana@example.com bo@example.com',
    '"Lee, Ana" <ana@example.com>; Bo <bo@example.com>',
  ])('the recipients %j are two addresses', (to) => {
    expect(compileCall('COMPOSE_EMAIL', { to }).data).toBe('mailto:ana@example.com,bo@example.com');
  });

  test.each([
    [27, 'android.settings.WIRELESS_SETTINGS'],
    [28, 'android.settings.DATA_USAGE_SETTINGS'],
  ])('on API %i the data usage page opens %s', (apiLevel, expectedAction) => {
    const call = compileCall('OPEN_SETTINGS', { page: 'DATA_USAGE_SETTINGS' }, { apiLevel });
    expect(call.action).toBe(expectedAction);
  });

  testLimits([
    ['COMPOSE_EMAIL', 'to', 'ana@example.com', 'ana'],
    ['SEND_INTENT', 'flags', 2 ** 31 - 1, 2 ** 31],
  ]);
});
