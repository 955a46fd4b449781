import type {NetworkMonitor} from '../../src/capabilities/Network';
import type {ShareSheet} from '../../src/capabilities/ShareSheet';

export interface ShareSheetStandIn extends ShareSheet {
  sharedFiles: File[];
  sharedTexts: string[];
}

export function createShareSheetStandIn(
  network: NetworkMonitor,
  onShare?: (content: File | string) => unknown,
): ShareSheetStandIn {
  const downloads = new Map<string, Blob>();
  const sharedFiles: File[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async downloadFile({url, headers, fileName}) {
      if ((await network.getNetworkType()) === 'offline') {
        throw new Error(`Cannot download ${fileName} while offline`);
      }
      const response = await fetch(url, {headers});
      downloads.set(fileName, await response.blob());
      return response.status;
    },
    async shareFile(fileName, mimeType) {
      const content = downloads.get(fileName);
      if (!content) {
        throw new Error(`No download has fileName ${fileName}`);
      }
      const file = new File([content], fileName, {type: mimeType});
      sharedFiles.push(file);
      await onShare?.(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
      await onShare?.(text);
    },
  };
}
