export const eventTypes = [
  'task.updated',
  'attendance.changed',
  'schedule.changed',
  'time.changed',
  'leave.changed',
  'org.changed',
  'notice.created',
] as const;

export type EventType = (typeof eventTypes)[number];

/** The data of a stream event: a hint to read these records again, never the records themselves. */
export interface EventData {
  orgId: string;
  ids: string[];
}

export const HEARTBEAT_MS = 15_000;
