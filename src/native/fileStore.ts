import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileStore} from '../capabilities/FileStore';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

export const fileStore: FileStore = {
  async moveFile(temporaryUri, fileName) {
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(temporaryUri, getPath(fileName));
  },
  findFileUri: async fileName => ((await exists(getPath(fileName))) ? getUri(fileName) : null),
  async appendToForm(form, fieldName, fileName) {
    // React Native streams a part with a `uri` from disk, so the bytes never enter JavaScript.
    form.append(fieldName, {uri: getUri(fileName), name: fileName, type: 'image/jpeg'});
  },
  listFileNames: async () => ((await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : []),
  deleteFile: fileName => unlink(getPath(fileName)),
};
