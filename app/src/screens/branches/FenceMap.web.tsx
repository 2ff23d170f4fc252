import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { useBrowserMapKey } from '../../services/branches/branches';
import type { FenceMapProps } from './fenceView';

// Fetched only where there is a key. If that fails, the drawing stays.
const BrowserMap = lazy<ComponentType<FenceMapProps & { apiKey: string }>>(() =>
  import('./BrowserMap').then(
    (loaded) => ({ default: loaded.BrowserMap }),
    () => ({ default: () => null }),
  ),
);

export function FenceMap(props: FenceMapProps): ReactElement {
  const apiKey = useBrowserMapKey();
  return <Suspense>{apiKey && <BrowserMap {...props} apiKey={apiKey} />}</Suspense>;
}
