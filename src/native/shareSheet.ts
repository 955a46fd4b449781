import {CachesDirectoryPath, downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {REQUEST_TIMEOUT_MS} from '../api/apiClient';
import type {ShareSheet} from '../capabilities/ShareSheet';

/** react-native-share's file provider serves the cache directory, which needs no permission. */
function getPath(fileName: string): string {
  return `${CachesDirectoryPath}/${fileName}`;
}

export const shareSheet: ShareSheet = {
  async downloadFile({url, headers, fileName}) {
    const {promise} = downloadFile({
      fromUrl: url,
      toFile: getPath(fileName),
      headers,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
    });
    return (await promise).statusCode;
  },
  async shareFile(fileName, mimeType) {
    await Share.open({url: `file://${getPath(fileName)}`, type: mimeType, failOnCancel: false});
  },
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
