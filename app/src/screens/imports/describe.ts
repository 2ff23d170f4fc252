import type { ImportField } from '@gig/core/imports/kinds';
import type { ImportProblem, ImportResult } from '@gig/core/imports/schemas';
import { day } from '@gig/core/fields';
import { roles } from '@gig/core/people/schemas';
import { formatDay, joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { wordMessage } from '../../locales/messages';

const DATE_FIELDS = ['date', 'endDate', 'firstDay'];

/** A field that only a later server knows shows under its own name. */
export function nameOfField(field: string): string {
  return t(`imports.fields.${field as ImportField}`, { defaultValue: field });
}

/** A date has its weekday and month in words, so one that was read the wrong way round stands out. */
export function formatValue(field: string, value: string): string {
  if (DATE_FIELDS.includes(field) && day.safeParse(value).success) return formatDay(value, 'withYear');
  const known = field === 'role' && roles.find((role) => role === value);
  return known ? t(`common.roles.${known}`) : value;
}

export function describeProblem(problem: ImportProblem): string {
  const { row, column } = problem;
  const message = wordMessage(problem);
  if (row === null) return message;
  return column
    ? t('imports.problems.inCell', { row, column, message })
    : t('imports.problems.inRow', { row, message });
}

export function describeCounts(result: ImportResult): string {
  const outcomes = ['created', 'updated', 'unchanged'] as const;
  return joinFacts(
    ...outcomes.map((name) => result[name] > 0 && t(`imports.counts.${name}`, { count: result[name] })),
  );
}
