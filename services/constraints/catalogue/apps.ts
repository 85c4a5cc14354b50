import { defineFact } from '../defineFact';

export const APP_CONSTRAINTS = [
  ...defineFact({
    fact: 'FOREGROUND_APP',
    group: 'Apps and media',
    requiredFields: ['packageName'],
    valueField: 'packageName',
    whenTrue: {
      type: 'APP_FOREGROUND',
      label: 'App in foreground',
      getPhrase: ({ appName }) => `in ${appName}`,
      getStatement: ({ appName }) => `${appName} was in the foreground`,
    },
    whenFalse: {
      type: 'APP_NOT_FOREGROUND',
      label: 'App not in foreground',
      getPhrase: ({ appName }) => `outside ${appName}`,
      getStatement: ({ appName }) => `${appName} was not in the foreground`,
    },
  }),
  ...defineFact({
    fact: 'MEDIA_PLAYING',
    group: 'Apps and media',
    optionalFields: ['packageName'],
    valueField: 'packageName',
    access: 'LISTENER',
    whenTrue: {
      type: 'MEDIA_PLAYING',
      label: 'Media playing',
      getPhrase: ({ appName = 'media' }) => `${appName} playing`,
      getStatement: ({ appName = 'Media' }) => `${appName} was playing`,
    },
    whenFalse: {
      type: 'MEDIA_NOT_PLAYING',
      label: 'Media not playing',
      getPhrase: ({ appName = 'media' }) => `${appName} not playing`,
      getStatement: ({ appName = 'Media' }) => `${appName} was not playing`,
    },
  }),
];
