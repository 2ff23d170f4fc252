import type { ReportQuery } from '@gig/core/reports/schemas';
import type { StatementSummary } from '@gig/core/statements/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact, GroupedList, ListRow } from '../../components/GroupedList';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { formatDayRange, formatHours, joinFacts } from '../../locales/format';
import { useAttempt } from '../../services/api/useAttempt';
import { useDeletedBranches, useManagedBranches } from '../../services/branches/branches';
import { exportStatement, useStatementSummary } from '../../services/reports/statements';
import { StatementPhotos } from './StatementPhotos';

function Totals({ attendance, tasks }: StatementSummary): ReactElement {
  const { t } = useTranslation();
  const hasRounds = !!tasks && tasks.roundsDone + tasks.roundsMissed + tasks.roundsOverdue > 0;
  return (
    <>
      <Card>
        {!!attendance?.plannedMinutes && (
          <Fact
            label={t('reports.statement.covered')}
            value={t('reports.statement.coveredOf', {
              covered: formatHours(attendance.coveredMinutes),
              planned: formatHours(attendance.plannedMinutes),
            })}
          />
        )}
        {attendance && <Fact label={t('reports.statement.visits')} value={String(attendance.visits)} />}
        {hasRounds && (
          <Fact
            label={t('reports.statement.rounds')}
            value={joinFacts(
              t('reports.statement.roundsOf', { done: tasks.roundsDone, missed: tasks.roundsMissed }),
              tasks.roundsOverdue > 0 && t('reports.statement.overdue', { overdue: tasks.roundsOverdue }),
            )}
          />
        )}
        {tasks && <Fact label={t('reports.statement.problems')} value={String(tasks.problems)} />}
      </Card>
      {!!attendance?.plannedMinutes && <Text variant="secondary">{t('reports.statement.coveredHelp')}</Text>}
      {hasRounds && <Text variant="secondary">{t('reports.statement.roundsHelp')}</Text>}
    </>
  );
}

/** For the report's range, and its branch if it has one. */
export function StatementSheet({
  query,
  onClose,
}: {
  query: ReportQuery;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const range = { from: query.from, to: query.to };
  const branches = useManagedBranches();
  const deleted = useDeletedBranches(true);
  const [branchId, setBranchId] = useState(query.branchId);
  const branch =
    [...branches, ...deleted].find(({ id }) => id === branchId) ??
    (branches.length === 1 ? branches[0] : undefined);
  const summary = useStatementSummary(branch?.id, range);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  // Somebody may remove a photo meanwhile.
  const chosenIds = photoIds.filter((id) => summary.data?.photos?.some((photo) => photo.id === id));
  const { attempt, busy, error } = useAttempt();
  const make = (kind: 'html' | 'xlsx') => (): void =>
    branch && void attempt(() => exportStatement(kind, branch, range, chosenIds));

  return (
    <Sheet
      title={t('reports.statement.title')}
      subtitle={joinFacts(branch?.name, formatDayRange(range.from, range.to))}
      onClose={onClose}
      footer={
        branch &&
        summary.data && (
          <>
            {!!error && <Callout tone="danger" message={error} />}
            <Button label={t('reports.statement.print')} busy={busy} onPress={make('html')} />
            <Button
              kind="secondary"
              label={t('reports.statement.spreadsheet')}
              disabled={busy}
              onPress={make('xlsx')}
            />
          </>
        )
      }
    >
      {branch ? (
        <Loaded from={summary}>
          {(loaded) => (
            <>
              <Totals {...loaded} />
              <Text variant="secondary">{t('reports.statement.holdsNothingPrivate')}</Text>
              <StatementPhotos
                branchId={branch.id}
                photos={loaded.photos ?? []}
                chosenIds={chosenIds}
                onChange={setPhotoIds}
              />
            </>
          )}
        </Loaded>
      ) : (
        <>
          <Text variant="label">{t('reports.statement.whichBranch')}</Text>
          <GroupedList>
            {branches.map(({ id, name, address }) => (
              <ListRow key={id} title={name} subtitle={address} onPress={() => setBranchId(id)} />
            ))}
          </GroupedList>
        </>
      )}
    </Sheet>
  );
}
