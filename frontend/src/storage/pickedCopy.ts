import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './pickedFile';

export function holdCopy({ uri }: DocumentPickerAsset): Pick<PickedFile, 'contents' | 'discard'> {
  const copy = new File(uri);
  return {
    contents: () => copy.bytes(),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
