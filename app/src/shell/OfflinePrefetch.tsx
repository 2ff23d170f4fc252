import { useEffect, type ReactElement } from 'react';
import { Prefetching } from '../services/api';
import { useAfterFirstScreen } from '../services/useAfterFirstScreen';
import { fetchLaterScreens } from './LaterScreen';
import { sections } from './sections';

const readers = sections.map(
  ({ useOfflineReads = () => undefined }) =>
    function Reader(): null {
      useOfflineReads();
      return null;
    },
);

/** Draws nothing. It keeps what a working day needs on the device, whether or not those tabs were visited. */
export function OfflinePrefetch(): ReactElement {
  const isDue = useAfterFirstScreen();
  useEffect(() => {
    if (isDue) fetchLaterScreens();
  }, [isDue]);
  return <Prefetching value>{isDue && readers.map((Reader, index) => <Reader key={index} />)}</Prefetching>;
}
