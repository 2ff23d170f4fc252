import { issueCard } from '../cards.ts';
import { anybody, inside, on, row, sending, theirManager, thoseConcerned } from './rights.ts';

/** Somebody who has not joined, with a card, and somebody who left without joining. */
export async function furnishWaysIn({ manager, branch, mark }) {
  const add = (name) =>
    manager.post('members', {
      displayName: `${mark} ${name}`,
      email: `${mark}.${name}@example.com`,
      phone: `07700 900123 (${mark})`,
      branchIds: [branch.id],
    });
  const [unjoined, { id }] = [await add('Berg'), await add('Lund')];
  await issueCard(manager, unjoined);
  return { unjoined, leaver: await manager.patch(`members/${id}`, { status: 'deactivated' }) };
}

const unjoined = sending((s) => ({ memberIds: [s.unjoined.id] }));

export const wayInRows = {
  'POST invites/mail': row('manager', theirManager, unjoined),
  'POST sign-in-cards': row('manager', theirManager, unjoined),
  'GET members/:id/sign-in-cards': row('manager', thoseConcerned, on('unjoined')),
  // Holding a card is the right to sign in.
  'POST /auth/card': row(
    'owner',
    anybody,
    sending((s) => ({ token: s.cardToken })),
  ),
  'DELETE members/:id': row('owner', inside(403, 403), on('leaver')),
};
