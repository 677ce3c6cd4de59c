import type { FileDetails, KeptFile } from './keptFile';
import { writeUnder, type Lease } from './writers';

const addresses: string[] = [];

export function keepFile(
  lease: Lease,
  details: FileDetails,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<KeptFile | undefined> {
  return writeUnder(lease, async () => {
    const uri = URL.createObjectURL(new Blob([bytes], { type: details.mimeType }));
    addresses.push(uri);
    return { ...details, uri };
  });
}

export async function removeFiles(): Promise<void> {
  for (const uri of addresses.splice(0)) URL.revokeObjectURL(uri);
}
