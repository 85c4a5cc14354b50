import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Image } from 'react-native';

import type { FilePicker } from '../Services';

export const filePicker: FilePicker = {
  async pickFile() {
    // File managers report many MIME types for JSON. With no copy, a huge file is refused at once.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      sizeBytes: asset.size,
      readBytes: () => new File(asset.uri).bytes(),
    };
  },

  async pickImage() {
    const { assets } = await getDocumentAsync({ type: 'image/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const { width, height } = await Image.getSize(asset.uri);
    return { uri: asset.uri, width, height };
  },
};
