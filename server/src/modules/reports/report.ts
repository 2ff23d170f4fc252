import { report, type Report, type ReportQuery } from '@gig/core/reports/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { switchedOn, type Modules, type ReportSection } from '../../platform/module.ts';
import { readPeople } from '../people/index.ts';

export const sectionNames = report.keyof().options;

/** In the report's order. */
export function sectionsOf(modules: Modules, names: readonly string[] = sectionNames): ReportSection[] {
  const sections = modules.flatMap((module) => module.report ?? []);
  return names.flatMap((name) => sections.filter((section) => section.name === name));
}

/** Reads the sections, of those named, whose modules are on. */
export async function readReport(
  reading: Reading,
  { sections, ...query }: ReportQuery & { sections?: readonly (keyof Report)[] },
  modules: Modules,
): Promise<Report> {
  const scope = { ...reading, ...query };
  const people = await readPeople(scope);
  const figures: Report = {};
  for (const { name, read } of sectionsOf(switchedOn(modules, reading.caller.organisation), sections))
    Object.assign(figures, { [name]: await read(scope, people) });
  return figures;
}
