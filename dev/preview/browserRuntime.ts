import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import type {InferenceRuntime} from '../../src/capabilities/InferenceRuntime';
import {loadOnnxModel} from '../../src/services/plateReading/onnxModel';

/** ONNX Runtime's WebAssembly build, on one thread. */
export const browserRuntime: InferenceRuntime = {
  async loadModel(fileName) {
    const onnx = await import('onnxruntime-web/wasm');
    onnx.env.wasm.numThreads = 1;
    onnx.env.wasm.wasmPaths = {wasm: wasmUrl};
    // The preview serves the models as its public directory.
    return loadOnnxModel(onnx, `/${fileName}`);
  },
};
