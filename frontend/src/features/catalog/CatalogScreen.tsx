import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function CatalogScreen(): ReactElement {
  return <Screen name="catalog" title="Catalog" />;
}
