const path = require('node:path');

const UI_DIRECTORIES = ['app', 'components', 'contexts', 'hooks'];

function isUiFile(filePath = '') {
  const [topDirectory] = path.relative(__dirname, filePath).split(path.sep);
  return UI_DIRECTORIES.includes(topDirectory);
}

// The assumptions shorten the exports of each module, which keeps the Android bundle under its
// size limit. docs/android.md lists what they require of the code.
module.exports = {
  presets: ['babel-preset-expo'],
  assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
  overrides: [
    // Unlike Expo's `experiments.reactCompiler`, this applies in Jest too, and keeps the module
    // transform of metro.config.js.
    { test: isUiFile, plugins: ['babel-plugin-react-compiler'] },
    {
      test: (filePath = '') =>
        /node_modules[\\/](@gorhom|react-native-(gesture-handler|reanimated|svg)|zod)[\\/]/.test(
          filePath,
        ),
      assumptions: { constantReexports: true },
    },
  ],
};
