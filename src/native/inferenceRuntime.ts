import {CachesDirectoryPath, copyFileAssets, unlink} from '@dr.pogodin/react-native-fs';
import type * as Onnx from 'onnxruntime-react-native';
import {NativeModules} from 'react-native';
import type {InferenceRuntime} from '../capabilities/InferenceRuntime';
import {loadOnnxModel} from '../services/plateReading/onnxModel';

/**
 * The package installs its native bindings on import and throws if that fails. Metro treats an error
 * during an import as fatal, so the bindings are installed here first, where it can be caught.
 */
function importOnnxRuntime(): Promise<typeof Onnx> {
  if (!('OrtApi' in globalThis) && !NativeModules.Onnxruntime.install()) {
    throw new Error('Onnxruntime.install returned false');
  }
  return import('onnxruntime-react-native');
}

export const inferenceRuntime: InferenceRuntime = {
  async loadModel(fileName) {
    const onnx = await importOnnxRuntime();
    // ONNX Runtime reads a path, and an asset inside the APK has none.
    const modelPath = `${CachesDirectoryPath}/${fileName}`;
    await copyFileAssets(`models/${fileName}`, modelPath);
    try {
      return await loadOnnxModel(onnx, modelPath);
    } finally {
      await unlink(modelPath);
    }
  },
};
