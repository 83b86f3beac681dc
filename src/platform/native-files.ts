import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';

import type { Files } from '@/services/files';

import { deleteCachedFiles, prepareExportPath, toFileUri } from './cache-directory';

export const nativeFiles: Files = {
  writeTextFile: async (fileName, textParts) => {
    const filePath = await prepareExportPath(fileName);
    const encoder = new TextEncoder();
    for (const [partIndex, text] of textParts.entries()) {
      // With the 'utf8' encoding, iOS strips a leading byte order mark.
      const base64Text = fromByteArray(encoder.encode(text));
      if (partIndex === 0) await BlobUtil.fs.writeFile(filePath, base64Text, 'base64');
      else await BlobUtil.fs.appendFile(filePath, base64Text, 'base64');
    }
    return toFileUri(filePath);
  },
  deleteCachedFiles,
};
