import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker } from '@/services/documents/documentAdapters';
import { deleteIfExists } from './nativeFileStore';

export const nativeDocumentPicker: DocumentPicker = {
  async pickPdf() {
    // The picker's cache copy would be made on the UI thread, before the size can be checked.
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      byteCount: asset.size ?? undefined,
      async release() {
        // iOS always hands over a temporary copy. On Android the URI is the user's own file.
        if (Platform.OS === 'ios') deleteIfExists(new File(asset.uri));
      },
    };
  },
};
