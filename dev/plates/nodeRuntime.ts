import path from 'node:path';
import * as onnx from 'onnxruntime-web';
import type {InferenceRuntime} from '../../src/capabilities/InferenceRuntime';
import {loadOnnxModel} from '../../src/services/plateReading/onnxModel';
import {MODEL_DIRECTORY} from './modelDirectory';

/** ONNX Runtime's WebAssembly build, on one thread. */
export const nodeRuntime: InferenceRuntime = {
  loadModel(fileName) {
    onnx.env.wasm.numThreads = 1;
    return loadOnnxModel(onnx, path.join(MODEL_DIRECTORY, fileName));
  },
};
