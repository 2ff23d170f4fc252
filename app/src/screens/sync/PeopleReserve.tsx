import type { ReactElement } from 'react';
import { InReserve } from '../../services/api';
import { useMembers } from '../../services/people';
import { useHeadStartOver } from './useHeadStart';

function Read(): null {
  useMembers();
  return null;
}

/** Draws nothing. It keeps the people on the device, so that a task can be assigned with no connection. */
export function PeopleReserve(): ReactElement {
  const isDue = useHeadStartOver();
  return <InReserve value>{isDue && <Read />}</InReserve>;
}
