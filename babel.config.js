// The assumptions shorten the exports of each module, which keeps the Android bundle under its
// size limit. docs/android.md lists what they require of the code.
module.exports = {
  presets: ['babel-preset-expo'],
  assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
  overrides: [
    {
      test: (filePath = '') =>
        /node_modules[\\/](@gorhom|react-native-(gesture-handler|reanimated|svg)|zod)[\\/]/.test(
          filePath,
        ),
      assumptions: { constantReexports: true },
    },
  ],
};
