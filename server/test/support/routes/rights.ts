export const OK = 'allowed';

const outsiders = { signedOut: 401, stranger: 404, deactivated: 403, kiosk: 401 };

/** What each of the six callers gets. An allowed one must still learn and change nothing of the worker's. */
export const anybody = {
  signedOut: OK,
  stranger: OK,
  deactivated: OK,
  otherManager: OK,
  colleague: OK,
  kiosk: OK,
};
export const anyAccount = { ...anybody, signedOut: 401, kiosk: 401 };
export const inside = (otherManager, colleague) => ({ ...outsiders, otherManager, colleague });
export const anyMember = inside(OK, OK);
export const anyManager = inside(OK, 403);
export const theirManager = inside(404, 403);
export const thoseConcerned = inside(404, 404);
export const owners = inside(403, 403);

/**
 * One route's row. `request` makes a sound request about one side's records, with every id that the route takes, and
 * `by` is who may send it. In `notes`:
 * - `makes` names the kind of record for a route that lets its caller choose an `id`.
 * - `atAnyBranch` marks work that anybody may do at any of the organisation's branches.
 * - `sharedWith` is a caller who may learn something of the worker here.
 */
export function row(by, rights, request = () => ({}), notes = {}) {
  return { by, rights, request, ...notes };
}

export const on = (kind, body) => (side) => ({ params: { id: side[kind].id }, body: body?.(side) });
export const asking = (query) => (side) => ({ query: query(side) });
export const sending = (body) => (side) => ({ body: body(side) });
