import { plusDays } from '@gig/core/days';
import { inNameOrder } from '@gig/core/names';
import { scheduleMessages } from '@gig/core/schedule/messages';
import { patternStop } from '@gig/core/schedule/schemas';
import { saying } from '@gig/core/wording';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ClockField, PickerField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { useToday } from '../../../services/clock';
import type { Team } from '../../../services/schedule/cycles';
import { removePattern, stopPattern } from '../../../services/schedule/patterns';

const stopForm = patternStop.extend({
  ids: z.array(z.string()).min(1, saying(scheduleMessages.choosePeople)),
});

interface Props {
  team: Team;
  /** The cycle, in words. */
  title: string;
  nameOf: (memberId: string) => string;
  onClose: () => void;
}

/** Stops a pattern for some or all of its people, or deletes one that was a mistake. */
export function StopSheet({ team, title, nameOf, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isDeleting, setDeleting] = useState(false);
  const done = useRef(new Set<string>());

  /** After a failure, trying again goes on where it stopped. */
  async function forEach(ids: readonly string[], act: (id: string) => Promise<unknown>): Promise<void> {
    for (const id of ids.filter((each) => !done.current.has(each))) {
      await act(id);
      done.current.add(id);
    }
    onClose();
  }

  const options = team.patterns.map(({ id, memberId }) => ({ value: id, label: nameOf(memberId) }));
  const form = useForm(
    stopForm,
    { ids: options.map(({ value }) => value), fromDate: plusDays(today, 1) },
    ({ ids, fromDate }) => forEach(ids, (id) => stopPattern(id, fromDate)),
  );
  const ids = useWatch({ control: form.control, name: 'ids' });
  return (
    <FormSheet
      form={form}
      danger
      title={title}
      subtitle={t('schedule.pattern.toChange')}
      submitLabel={t('schedule.pattern.stop', { count: ids.length })}
      footer={
        <Button
          kind="plain"
          label={t('schedule.pattern.mistake')}
          disabled={ids.length === 0}
          onPress={() => setDeleting(true)}
        />
      }
      onClose={onClose}
    >
      <PickerField
        form={form}
        name="ids"
        label={t('schedule.pattern.stopFor')}
        options={inNameOrder(options, ({ label }) => label)}
        multiple
      />
      <ClockField
        form={form}
        name="fromDate"
        mode="date"
        label={t('schedule.pattern.stopFrom')}
        help={t('schedule.pattern.stopHelp')}
      />
      {isDeleting && (
        <ConfirmSheet
          danger
          title={t('schedule.pattern.delete')}
          message={t('schedule.pattern.deleteNote', { count: ids.length })}
          confirmLabel={t('schedule.delete')}
          onConfirm={() => forEach(ids, removePattern)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
