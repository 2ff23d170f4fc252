import { create } from 'zustand';

/** No answer came, or one route answered with a fault of the server's. */
export type Trouble = { kind: 'offline' } | { kind: 'server'; path: string };

interface Connection {
  trouble: Trouble | null;
  /** It rests while the app is in the background. */
  stream: 'connecting' | 'live' | 'dropped' | 'resting';
}

export const useConnection = create<Connection>(() => ({ trouble: null, stream: 'connecting' }));
