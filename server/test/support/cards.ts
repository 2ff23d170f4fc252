import { clientFor } from './company.ts';

/** Gives the card's token. */
export async function issueCard(manager, { id }) {
  return (await manager.post('sign-in-cards', { memberIds: [id] })).items[0].token;
}

export function useCard(server, token) {
  return clientFor(server).post('/auth/card', { token });
}

/** Talks to the API as somebody who has scanned a new card. */
export async function signInByCard(server, manager, { id, orgId }) {
  const { token, user } = await useCard(server, await issueCard(manager, { id }));
  return { ...clientFor(server, { token, orgId }), token, user, id, orgId };
}
