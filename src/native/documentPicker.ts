import {unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../capabilities/DocumentPicker';

/** The library creates a directory for each copy, so one name serves all. */
const COPY_NAME = 'document';

async function showPicker(): Promise<DocumentPickerResponse | undefined> {
  try {
    // Providers give CSV files many different MIME types, so a filter would hide some of them.
    const [response] = await pick();
    return response;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument(maxByteCount) {
    const response = await showPicker();
    if (!response) {
      return {kind: 'cancelled'};
    }
    if ((response.size ?? 0) > maxByteCount) {
      return {kind: 'tooLarge'};
    }
    // React Native takes a part's length from InputStream.available(), which is wrong for the pipe
    // that a cloud provider returns. A local copy has the right length and can be sent repeatedly.
    const [copy] = await keepLocalCopy({
      files: [{uri: response.uri, fileName: COPY_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      return {kind: 'unreadable'};
    }
    const uri = copy.localUri;
    const name = response.name ?? COPY_NAME;
    const directory = uri.slice('file://'.length, uri.lastIndexOf('/'));
    return {
      kind: 'picked',
      document: {
        fileName: name,
        appendToForm: (form, fieldName) =>
          form.append(fieldName, {uri, name, type: 'application/octet-stream'}),
        // Android may have cleared the cache already.
        releaseDocument: () => unlink(directory).catch(() => {}),
      },
    };
  },
};
