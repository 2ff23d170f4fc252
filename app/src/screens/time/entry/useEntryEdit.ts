import type { Values } from '@gig/core/edits';
import { editedFieldsOf, type EditedFields } from '@gig/core/time/changes';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Instant } from '@gig/core/zone';
import { useTranslation } from 'react-i18next';
import { useEdit, type Editing } from '../../../components/form/useEdit';
import { formatMoment } from '../../../locales/format';
import { useBranches } from '../../../services/branches/branches';
import { useTaskChoices } from '../taskChoices';

/** `seen` is what a refused change had seen, so that fixing it still shows what somebody else did meanwhile. */
export function useEntryEdit(entry: TimeEntry | undefined, seen?: Values): Editing<Partial<EditedFields>> {
  const { t } = useTranslation();
  const tasks = useTaskChoices(entry);
  const branches = useBranches().data ?? [];
  const show = (at?: Instant | null): string => (at && entry ? formatMoment(at, entry.timeZone) : '');
  return useEdit<Partial<EditedFields>>(
    { ...(entry && editedFieldsOf(entry)), ...seen },
    {
      start: { label: t('time.form.start'), show },
      end: { label: t('time.form.end'), show },
      breakMin: { label: t('time.form.break') },
      note: { label: t('time.form.note') },
      taskId: {
        label: t('time.form.task'),
        show: (id) =>
          tasks.find(({ value }) => value === id)?.label ??
          t(id ? 'time.form.otherTask' : 'time.form.noTask'),
      },
      branchId: {
        label: t('common.branch'),
        show: (id) => branches.find((branch) => branch.id === id)?.name ?? '',
      },
    },
  );
}
