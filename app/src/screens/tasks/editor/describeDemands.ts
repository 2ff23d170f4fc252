import type { Step } from '@gig/core/tasks/steps';
import { formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';

export function windowLabel(windowMin: number | null): string {
  return windowMin ? t('tasks.window.before', { length: formatHours(windowMin) }) : t('tasks.window.none');
}

export function demandLabels({ required, needsPhoto }: Step): string[] {
  return [
    ...(required ? [t('tasks.demands.required')] : []),
    ...(needsPhoto ? [t('tasks.demands.needsPhoto')] : []),
  ];
}
