import { lazyModule } from '@/lib/lazyModule';

export const drawings = lazyModule(() => import('./drawings'));
