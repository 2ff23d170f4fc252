import { create } from 'zustand';

/** No answer came, or one route answered with a fault of the server's. */
export type Trouble = { kind: 'offline' } | { kind: 'server'; path: string };

interface Connection {
  trouble: Trouble | null;
  stream: 'resting' | 'live' | 'dropped';
}

export const useConnection = create<Connection>(() => ({ trouble: null, stream: 'resting' }));
