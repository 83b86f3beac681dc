import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '@/services/share-sheet';

const OPTIONS_BY_FILE_TYPE: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const nativeShareSheet: ShareSheet = {
  shareFile: (fileUri, fileType) => shareAsync(fileUri, OPTIONS_BY_FILE_TYPE[fileType]),
  shareText: async (message) => {
    await Share.share({ message });
  },
};
