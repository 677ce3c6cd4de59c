import type { RouteInput, RouteName } from '@sales-dashboard/contract/routes/index';
import { requestRaw } from '@/api/client';
import { Abandoned } from '@/api/errors';
import { keepFile } from '@/storage/files';
import type { KeptFile } from '@/storage/keptFile';
import { currentLease } from '@/storage/writers';

export type FileInput<Name extends RouteName> = RouteInput<Name> & { timeoutMs?: number };

function nameIn(headers: Headers): string {
  const [, encoded = 'file'] =
    /filename\*=UTF-8''([^;]+)/.exec(headers.get('content-disposition') ?? '') ?? [];
  // The name becomes part of a path, which must stay in the folder that sign-out wipes.
  return decodeURIComponent(encoded).replace(/[/\\%]|^\./g, '-');
}

export async function download<Name extends RouteName>(
  name: Name,
  input: FileInput<Name> & { companyId: string; signal: AbortSignal },
): Promise<KeptFile> {
  const lease = currentLease();
  const { headers, bytes } = await requestRaw(name, input, async (response) => ({
    headers: response.headers,
    bytes: new Uint8Array(await response.arrayBuffer()),
  }));
  const file = await keepFile(
    lease,
    { name: nameIn(headers), mimeType: headers.get('content-type') ?? '' },
    bytes,
  );
  if (!file) throw new Abandoned();
  return file;
}
