import * as z from 'zod';

const REFERENCE = /(?<="\$ref":"#\/components\/schemas\/)\w+/g;

/** Names each record's schema among these files' exports after its export, so that the document refers to it. */
export function nameSchemas(files: object[]): void {
  const taken = new Set<string>();
  for (const [name, schema] of files.flatMap((file) => Object.entries(file))) {
    if (!(schema instanceof z.ZodObject || schema instanceof z.ZodRecord)) continue;
    const id = name.replace(/^./, (first) => first.toUpperCase());
    if (taken.has(id)) throw new Error(`Two schemas are named ${id}.`);
    taken.add(id);
    z.globalRegistry.add(schema, { ...schema.meta(), id });
  }
}

/** Each name is offered twice, as sent and as answered, and some are for forms alone. */
export function dropUnusedSchemas<Document extends object>(document: Document): Document {
  const { paths, components } = document as {
    paths: object;
    components: { schemas: Record<string, object> };
  };
  const referencesIn = (part: unknown): string[] => JSON.stringify(part).match(REFERENCE) ?? [];
  const used = new Set(referencesIn(paths));
  for (const name of used) for (const further of referencesIn(components.schemas[name])) used.add(further);
  const schemas = Object.fromEntries([...used].sort().map((name) => [name, components.schemas[name]]));
  return { ...document, components: { ...components, schemas } };
}
