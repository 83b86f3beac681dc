import BlobUtil from 'react-native-blob-util';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker choose their own directory names. */
const CACHED_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

function getCachePath(directoryName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${directoryName}`;
}

async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** Returns a plain path for `fileName` whose directory exists and at which no file exists. */
export async function prepareExportPath(fileName: string): Promise<string> {
  const directoryPath = getCachePath(EXPORT_DIRECTORY_NAME);
  if (!(await BlobUtil.fs.exists(directoryPath))) await BlobUtil.fs.mkdir(directoryPath);
  const filePath = `${directoryPath}/${fileName}`;
  await deletePath(filePath);
  return filePath;
}

export async function deleteCachedFiles(): Promise<void> {
  await Promise.all(CACHED_DIRECTORY_NAMES.map((name) => deletePath(getCachePath(name))));
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toPlainPath(fileUri: string): string {
  return decodeURI(fileUri.replace(/^file:\/\//, ''));
}
