import { Refusal, type ErrorCode } from '@gig/core/errors';
import type { KioskRoster } from '@gig/core/kiosks/schemas';
import type { Answer, Route, Sent } from '@gig/core/route';
import { create } from 'zustand';
import { exchange, Unreachable, type Request } from '../api/transport';
import { serverUrl } from '../device/serverUrl';
import type { QueuedWrite } from '../queue/queuedWrite';
import { useKioskMode } from '../session/kioskMode';

/** Why a kiosk takes no punches. `unknown` is a server that has never heard of it, as after a restore. */
export type Stop = 'revoked' | 'unknown' | 'paused';

/** What the device remembers, so that a kiosk opens with no network. */
export interface Known {
  roster?: KioskRoster;
  /** The last write that had been delivered when the roster was asked for. */
  receipt: number;
  /** How far the server's clock is ahead of this one. */
  skewMs: number;
  stop?: Stop;
}

interface Tablet extends Known {
  isOffline: boolean;
  writes: readonly QueuedWrite[];
}

export const useTablet = create<Tablet>(() => ({ receipt: 0, skewMs: 0, isOffline: false, writes: [] }));

const stopOfCode: Partial<Record<ErrorCode, Stop>> = {
  access_removed: 'revoked',
  unauthenticated: 'unknown',
  module_off: 'paused',
};

export function stopOf(error: unknown): Stop | undefined {
  return error instanceof Refusal ? stopOfCode[error.code] : undefined;
}

export async function sendAsKiosk(request: Request): Promise<unknown> {
  try {
    const answer = await exchange(serverUrl, useKioskMode.getState().token ?? null, request);
    useTablet.setState({ isOffline: false });
    return answer;
  } catch (error) {
    useTablet.setState({ isOffline: error instanceof Unreachable });
    throw error;
  }
}

export function callAsKiosk<R extends Route>(route: R, input: Sent<R>): Promise<Answer<R>> {
  return sendAsKiosk({ route, ...(input as object) }) as Promise<Answer<R>>;
}
