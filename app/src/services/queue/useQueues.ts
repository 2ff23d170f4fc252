import { create } from 'zustand';
import type { QueuedWrite } from './queuedWrite';

/** What each member's queue holds on this device, oldest first, by member id. */
export const useQueues = create<Record<string, readonly QueuedWrite[]>>(() => ({}));
