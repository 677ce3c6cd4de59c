import { observable } from '@/lib/observable';
import type { KeptFile } from '@/storage/keptFile';

/** Not in the viewer's address, so that a link cannot make it open some other file. */
export const viewedFile = observable<KeptFile | null>(null);
