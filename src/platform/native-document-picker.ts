import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/services/document-picker';

export const nativeDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    // Android reports CSV files under several MIME types, so no type is filtered out.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },
};
