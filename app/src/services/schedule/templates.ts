import { templateRoutes } from '@gig/core/schedule/routes';
import type { NewTemplate, ShiftTemplate, TemplateChanges } from '@gig/core/schedule/schemas';
import { perform, useApi, type Loadable } from '../api';
import { reread } from './reread';

export function useTemplates(): Loadable<ShiftTemplate[]> {
  const read = useApi(templateRoutes.list, {});
  return { ...read, data: read.data?.items };
}

export async function addTemplate(body: NewTemplate): Promise<void> {
  await perform(templateRoutes.add, { body });
  await reread(templateRoutes.list);
}

export function changeTemplate(id: string, body: TemplateChanges): Promise<ShiftTemplate> {
  return perform(templateRoutes.change, { params: { id }, body });
}

export function removeTemplate(id: string): Promise<void> {
  return perform(templateRoutes.remove, { params: { id } });
}
