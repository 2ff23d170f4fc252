import type { ReactElement } from 'react';
import { Prefetching } from '../../../services/api';
import { useMembers } from '../../../services/people/people';
import { useAfterFirstScreen } from '../../../services/useAfterFirstScreen';

function Read(): null {
  useMembers();
  return null;
}

/** Draws nothing. It keeps the people on the device, so that a task can be assigned with no connection. */
export function PeoplePrefetch(): ReactElement {
  const isDue = useAfterFirstScreen();
  return <Prefetching value>{isDue && <Read />}</Prefetching>;
}
