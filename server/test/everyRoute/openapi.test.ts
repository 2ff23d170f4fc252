import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import released from '../fixtures/apiNames.json' with { type: 'json' };
import { clientFor } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const document = await clientFor(server).get('/openapi.json');
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    address: `${method.toUpperCase()} ${path}`,
  })),
);
const jsonOf = (part) => part?.content?.['application/json']?.schema;

function partsOf(value) {
  return value && typeof value === 'object' ? [value, ...Object.values(value).flatMap(partsOf)] : [];
}

test('the document is valid OpenAPI 3.1, and every reference in it leads somewhere', async () => {
  const validator = new Validator();
  assert.deepEqual(await validator.validate(structuredClone(document)), { valid: true });
  assert.equal(validator.version, '3.1');
  for (const { $ref } of partsOf(document).filter((part) => part.$ref))
    assert.ok($ref.replace('#/components/schemas/', '') in document.components.schemas, $ref);
});

test('every operation has an id of its own, which can be a function’s name', () => {
  const ids = operations.map(({ operationId }) => operationId);
  assert.equal(new Set(ids).size, server.api.routes.length);
  for (const id of ids) assert.match(id, /^[a-z]+([A-Z][a-z]+)+$/);
});

test('the names that generated clients already use stay', () => {
  const ids = Object.fromEntries(operations.map(({ address, operationId }) => [address, operationId]));
  assert.partialDeepStrictEqual(ids, released.operations);
  assert.deepEqual(
    released.schemas.filter((name) => !(name in document.components.schemas)),
    [],
  );
});

test('every body and error has a named schema, and so have the items of every list', () => {
  for (const { address, requestBody, responses } of operations) {
    const items = Object.values(responses).map((response) => jsonOf(response)?.properties?.items?.items);
    for (const schema of [jsonOf(requestBody), jsonOf(responses.default), ...items].filter(Boolean))
      assert.ok(schema.$ref, `${address}: export its schema from a file that core's schemas.ts lists.`);
  }
});

test('no record is spelt out twice', () => {
  const isList = ({ properties: { items, nextCursor, ...rest } }) => items && Object.keys(rest).length === 0;
  const seen = new Set();
  for (const part of partsOf(document)) {
    if (part.type !== 'object' || !part.properties || isList(part)) continue;
    const shape = JSON.stringify([part.properties, part.required]);
    assert.ok(!seen.has(shape), `Export the schema of { ${Object.keys(part.properties).join(', ')} }.`);
    seen.add(shape);
  }
});
