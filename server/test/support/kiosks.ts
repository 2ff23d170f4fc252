import { punchBody } from './attendance.ts';
import { clientFor } from './company.ts';

export const PIN = '4071';

export function givePin(person, pin = PIN) {
  return person.put('kiosk-pin', { pin });
}

/** A tablet at `branch`, which talks to the API with the kiosk's token. */
export async function startKiosk(server, manager, branch, name = 'Front gate') {
  const started = await manager.post('kiosks', { branchId: branch.id, name });
  const client = clientFor(server, { token: started.token, orgId: manager.orgId });

  /** With no `pass` among the fields, it is as if the tablet had been offline. */
  const press = (person, action, fields, headers) =>
    client.post(
      ['in', 'out'].includes(action) ? '/kiosk/punches' : '/kiosk/breaks',
      punchBody(server, { memberId: person.id, action, ...fields }),
      headers,
    );
  const enterPin = (person, pin = PIN) => client.post('/kiosk/passes', { memberId: person.id, pin });
  return {
    ...started,
    ...client,
    press,
    enterPin,
    people: async () => (await client.get('/kiosk')).people,
    /** Enters the person's PIN, and then presses. */
    punch: async (person, action, fields) =>
      press(person, action, { pass: (await enterPin(person)).pass, ...fields }),
  };
}
