import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { NotLoaded } from '../components/states';
import { Unreachable } from '../services/api/transport';
import { useConnection } from '../stores/connection';
import { space } from '../theme/tokens';

type Screens = typeof import('./laterScreens');

const useFetched = create<{ screens?: Screens; error: Error | null }>(() => ({ error: null }));

/** Once a tab holds them, neither a lost signal nor a new release can take them away. */
export function fetchLaterScreens(): void {
  useFetched.setState({ error: null });
  import('./laterScreens').then(
    (screens) => useFetched.setState({ screens }),
    () => useFetched.setState({ error: new Unreachable('offline') }),
  );
}

/** A new release removes this one's files. Its page names other scripts, and only opening that page helps. */
async function reloadIfReplaced(): Promise<void> {
  const response = await fetch('/index.html');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const entryOf = (of: Document): string | null | undefined =>
    of.querySelector('script[src*="/web/index-"]')?.getAttribute('src');
  if (entryOf(page) && entryOf(page) !== entryOf(document)) location.reload();
}

function Awaited(): ReactElement {
  const error = useFetched((fetched) => fetched.error);
  const isLive = useConnection(({ stream }) => stream === 'live');
  useEffect(fetchLaterScreens, [isLive]);
  useEffect(() => {
    if (error) reloadIfReplaced().catch(() => undefined);
  }, [error]);
  return (
    <View role="main" style={{ padding: space.lg }}>
      <NotLoaded error={error} retry={fetchLaterScreens} />
    </View>
  );
}

export function LaterScreen({ name }: { name: string }): ReactElement {
  const screens = useFetched((fetched) => fetched.screens);
  return screens ? <screens.NamedScreen name={name} /> : <Awaited />;
}
