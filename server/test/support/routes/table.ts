import { fillPath } from '@gig/core/route';
import * as z from 'zod';
import { accountRows } from './accountRows.ts';
import { correctionRows } from './correctionRows.ts';
import { draftRows } from './draftRows.ts';
import { coverRows } from './coverRows.ts';
import { kioskRows } from './kioskRows.ts';
import { importRows } from './importRows.ts';
import { leaveRows } from './leaveRows.ts';
import { payFileRows } from './payFileRows.ts';
import { statementRows } from './statementRows.ts';
import { payRows } from './payRows.ts';
import { photoRows } from './photoRows.ts';
import { scheduleRows } from './scheduleRows.ts';
import { wayInRows } from './wayInRows.ts';
import { workRows } from './workRows.ts';

export const rows = {
  ...accountRows,
  ...wayInRows,
  ...correctionRows,
  ...workRows,
  ...photoRows,
  ...draftRows,
  ...payRows,
  ...payFileRows,
  ...kioskRows,
  ...importRows,
  ...statementRows,
  ...leaveRows,
  ...coverRows,
  ...scheduleRows,
};

function fieldsIn(schema, path) {
  const forms = schema.anyOf ?? [schema];
  const within = forms.flatMap(({ properties = {}, items }) =>
    Object.entries(items ? { 0: items } : properties).flatMap(([name, part]) =>
      fieldsIn(part, `${path}.${name}`),
    ),
  );
  const choices = forms
    .flatMap((form) => [form.enum, form.const, form.minimum, form.maximum].flat())
    .filter((value) => value !== undefined);
  return [
    {
      path,
      isId: forms.some(({ format }) => format === 'uuid'),
      types: forms.flatMap(({ type }) => type),
      choices,
    },
    ...within,
  ];
}

/** Every place in a request that takes a value, by its dotted path, such as `body.assigneeIds.0`. */
function fieldsOf(route) {
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    path: `params.${name}`,
    isId: true,
    types: [],
  }));
  // Without the schemas' names, which would turn their fields into references.
  const declared = ['query', 'body']
    .filter((part) => route[part])
    .flatMap((part) => fieldsIn(z.toJSONSchema(route[part], { io: 'input', metadata: z.registry() }), part));
  return [...params, ...declared].filter(({ path }) => path !== 'query');
}

/** Each of the server's routes, with its fields and its row. */
export function tableOf(server) {
  return server.api.routes.map(({ route }) => {
    const name = `${route.method} ${route.path.replace('/orgs/:org/', '')}`;
    const requestOf = (side) => {
      const request = rows[name].request(side);
      return { ...request, params: { org: side.id, ...request.params } };
    };
    return { ...rows[name], name, route, fields: fieldsOf(route), requestOf };
  });
}

export function valueAt(request, path) {
  return path.split('.').reduce((part, name) => part?.[name], request);
}

export function withValue(whole, path, value) {
  const [name, ...rest] = path.split('.');
  const copy = name === '0' ? [] : { ...whole };
  copy[name] = rest.length > 0 ? withValue(whole?.[name], rest.join('.'), value) : value;
  return copy;
}

/** Sends a request, or its `raw` body if it has one, as a file is. An event stream is left as soon as it opens. */
export async function send(
  server,
  { token },
  { method, path, consumes },
  { params, query = {}, body, raw, headers },
) {
  const address = new URL(fillPath(path, params), server.url);
  for (const [name, value] of Object.entries(query))
    for (const each of value === undefined ? [] : [value].flat()) address.searchParams.append(name, each);
  const response = await fetch(address, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      'content-type': consumes?.type ?? 'application/json',
      ...headers,
    },
    body: method === 'GET' ? undefined : (raw ?? JSON.stringify(body)),
  });
  const isStream = response.headers.get('content-type') === 'text/event-stream';
  if (isStream) await response.body.cancel();
  return { status: response.status, text: isStream ? '' : await response.text() };
}
