import { printToFileAsync } from 'expo-print';
import BlobUtil from 'react-native-blob-util';

import type { PdfRenderer } from '@/services/pdf-renderer';

import { prepareExportPath, toFileUri, toPlainPath } from './cache-directory';

export const nativePdfRenderer: PdfRenderer = {
  renderPdf: async ({ html, fileName, pageSize, marginPt }) => {
    const { uri } = await printToFileAsync({
      html,
      // Without this, Android scales the text by the system font size.
      textZoom: 100,
      width: pageSize.widthPt,
      height: pageSize.heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    });
    // expo-print gives its output a random name.
    const filePath = await prepareExportPath(fileName);
    await BlobUtil.fs.mv(toPlainPath(uri), filePath);
    return toFileUri(filePath);
  },
};
