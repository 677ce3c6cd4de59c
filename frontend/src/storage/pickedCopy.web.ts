import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

/** A browser makes no copy. The address that the picker gives the file is not needed. */
export function holdCopy({ uri, file }: DocumentPickerAsset): Pick<PickedFile, 'contents' | 'discard'> {
  URL.revokeObjectURL(uri);
  return { contents: async () => file ?? '', discard() {} };
}
