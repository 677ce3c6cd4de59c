import { router } from 'expo-router';
import type { KeptFile } from '@/storage/keptFile';
import { viewedFile } from './viewedFile';

export async function viewFile(file: KeptFile): Promise<void> {
  viewedFile.set(file);
  router.push('/viewer');
}
