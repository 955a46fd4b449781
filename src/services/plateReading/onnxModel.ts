import type * as Onnx from 'onnxruntime-react-native';
import type {Model} from '../../capabilities/InferenceRuntime';

/** The API that ONNX Runtime's Android and WebAssembly packages have in common. */
type OnnxRuntime = Pick<typeof Onnx, 'InferenceSession' | 'Tensor'>;

export async function loadOnnxModel(onnx: OnnxRuntime, modelPath: string): Promise<Model> {
  const session = await onnx.InferenceSession.create(modelPath);
  const [inputName = ''] = session.inputNames;
  return {
    async runModel({data, dims}) {
      const outputs = await session.run({[inputName]: new onnx.Tensor('float32', data, dims)});
      return Object.values(outputs)[0] as Onnx.TypedTensor<'float32'>;
    },
  };
}
