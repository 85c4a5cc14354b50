import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../Services';

export const shareSheet: ShareSheet = {
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  // expo-sharing shares only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
