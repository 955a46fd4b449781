import type {DocumentPicker} from '../../src/capabilities/DocumentPicker';

/** `chooseFile` resolves to null when the user cancels. */
export function createDocumentPickerStandIn(
  chooseFile: () => Promise<File | null> = async () => null,
): DocumentPicker {
  return {
    async pickDocument(maxByteCount) {
      const file = await chooseFile();
      if (!file || file.size > maxByteCount) {
        return {kind: file ? 'tooLarge' : 'cancelled'};
      }
      return {
        kind: 'picked',
        document: {
          fileName: file.name,
          appendToForm: (form, fieldName) => form.append(fieldName, file),
          releaseDocument: async () => {},
        },
      };
    },
  };
}
