import type { BulkChanges, BulkOutcome, Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatMoment, joinFacts } from '../../../locales/format';
import { wordMessage } from '../../../locales/messages';
import { useZone } from '../../../services/clock';
import { changeMany } from '../../../services/tasks/bulk';

interface Changing {
  apply: (changes: Omit<BulkChanges, 'tasks'>) => Promise<void>;
  /** Names each task that was left out, with the reason. To be drawn in place of whatever asked. */
  report: ReactElement | undefined;
}

/** `onDone` comes once the person knows the outcome. */
export function useChangeMany(tasks: readonly Task[], onDone: () => void): Changing {
  const { t } = useTranslation();
  const zone = useZone();
  const [outcome, setOutcome] = useState<BulkOutcome>();
  const changed = ({ changedIds }: BulkOutcome): string =>
    t('tasks.bulk.changed', { count: changedIds.length });

  async function apply(changes: Omit<BulkChanges, 'tasks'>): Promise<void> {
    const result = await changeMany(tasks, changes);
    if (result.skipped.length > 0) return setOutcome(result);
    showToast({ title: changed(result) });
    return onDone();
  }

  // The rounds of a series share their title.
  function nameOf(id: string): string {
    const { title, dueAt } = tasks.find((task) => task.id === id) ?? {};
    return joinFacts(title, dueAt ? formatMoment(dueAt, zone) : undefined);
  }

  const report = outcome && (
    <Sheet
      title={t('tasks.bulk.skipped', { count: outcome.skipped.length })}
      subtitle={changed(outcome)}
      footer={<Button label={t('common.done')} onPress={onDone} />}
      onClose={onDone}
    >
      {outcome.skipped.map(({ id, ...why }) => (
        <Column key={id} gap="none">
          <Text variant="rowTitle">{nameOf(id)}</Text>
          <Text variant="secondary">{wordMessage(why)}</Text>
        </Column>
      ))}
    </Sheet>
  );
  return { apply, report };
}
