export const PASSWORD = 'a long passphrase';
export const SITE = { lat: 51.5074, lng: -0.1278 };

let accounts = 0;

/** Talks to the API as one person. A path with no leading slash is taken to be under their organisation. */
export function clientFor(server, { token, orgId } = {}) {
  async function send(method, path, body, headers = {}) {
    const address = path.startsWith('/') ? path : `/orgs/${orgId}/${path}`.replace(/\/$/, '');
    const isFile = body instanceof Uint8Array;
    const response = await fetch(server.url + address, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: body === undefined || isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Gives the body of a successful answer, and throws any other with its `status`, `code` and `fields`. */
  const succeeding = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status < 300) return answer.body;
    throw Object.assign(new Error(), answer.body, { status: answer.status, request: `${method} ${path}` });
  };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

async function newPerson(server, displayName, makeAccount) {
  const email = `person${(accounts += 1)}.${Math.random().toString(36).slice(2, 8)}@example.com`;
  const { token, user } = await makeAccount({ email, password: PASSWORD, displayName });
  return { ...clientFor(server, { token }), token, user, email, password: PASSWORD, name: displayName };
}

export function signUp(server, displayName = 'Sam Okafor') {
  return newPerson(server, displayName, (fields) => clientFor(server).post('/auth/signup', fields));
}

/** Signing up hashes a password, which takes longer than most tests. A stand-in can add the account without that. */
function somebodyNew(server, displayName) {
  return server.addAccount ? newPerson(server, displayName, server.addAccount) : signUp(server, displayName);
}

function asMember(server, person, member) {
  const { orgId, id } = member;
  return { ...person, ...clientFor(server, { token: person.token, orgId }), id, orgId, member };
}

/** An organisation with its Owner. */
export async function foundCompany(
  server,
  { name = 'Harbour Security', timeZone = 'UTC', modules, seats } = {},
) {
  const founder = await somebodyNew(server, 'Olivia Hart');
  const { id } = await founder.post('/orgs', { name, timeZone });
  const owner = asMember(server, founder, (await founder.get('/me')).memberships[0].member);
  if (modules) await owner.patch('', { modules });
  if (seats) await server.setSeats(id, seats);

  return {
    id,
    owner,
    addBranch: (fields) =>
      owner.post('branches', { name: 'Dockside', address: '1 Quay Road', ...SITE, ...fields }),
    /** Invites and joins somebody. `branch` is needed once the organisation has one. */
    async hire(role, { branch, name: displayName } = {}) {
      const { code } = await owner.post('invites', { role, branchId: branch?.id });
      const person = await somebodyNew(
        server,
        displayName ?? (role === 'worker' ? 'Wes Amari' : 'Mina Patel'),
      );
      return asMember(server, person, await person.post('/invites/redeem', { code }));
    },
  };
}
