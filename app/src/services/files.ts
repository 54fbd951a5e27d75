import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import {ApiFailure, authorised} from './api';
import type {Download, Files} from './fileTypes';
import {API_URL, REQUEST_TIMEOUT_MS} from '../@config/constants';

const APPLE_TYPES = {'application/pdf': 'com.adobe.pdf', 'text/csv': 'public.comma-separated-values-text'};

/** In the cache, which is never backed up. */
const folder = (): Directory => new Directory(Paths.cache, 'downloads');

const saveCopy = async (file: File, {fileName, mimeType}: Download): Promise<boolean> => {
  const chosen = await Directory.pickDirectoryAsync().catch(() => undefined);
  chosen?.createFile(fileName, mimeType).write(await file.bytes());
  return chosen !== undefined;
};

export const files: Files = {
  download: async (download, token) => {
    const {url, fileName, mimeType} = download;
    folder().create({idempotent: true});
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), REQUEST_TIMEOUT_MS);
    // This rejects on any status but 2xx, so an error's body is never saved as the file.
    const file = await File.downloadFileAsync(API_URL + url, new File(folder(), fileName), {
      headers: authorised(token),
      idempotent: true,
      signal: limit.signal,
    })
      .catch(() => Promise.reject(new ApiFailure({code: 'download_failed'})))
      .finally(() => clearTimeout(timer));
    return {
      offer: () => shareAsync(file.uri, {mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: fileName}),
      saveToPhone: Platform.OS === 'android' ? () => saveCopy(file, download) : undefined,
    };
  },
  clear: () => {
    if (folder().exists) folder().delete();
  },
};
