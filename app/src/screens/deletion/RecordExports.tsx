import { plusDays } from '@gig/core/days';
import { reportRoutes } from '@gig/core/reports/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../services/clock';
import { saveFile } from '../../services/device/saveFile';
import { call } from '../../services/api/http';
import { useMembership } from '../../stores/session';
import { ExportButton } from './ExportButton';

/** The longest range that an export takes. */
const EXPORTED_DAYS = 5 * 365;

const files = [
  { name: 'hours', route: reportRoutes.timeEntriesCsv, label: 'deletion.exportHours' },
  { name: 'attendance', route: reportRoutes.attendanceCsv, label: 'deletion.exportAttendance' },
] as const;

/** The payroll files of one person, or of everybody, for the modules that are on. */
export function RecordExports({
  person,
}: {
  person?: { memberId: string; displayName: string };
}): ReactElement {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const to = useToday();
  const query = { from: plusDays(to, -EXPORTED_DAYS), to, memberId: person?.memberId };
  return (
    <>
      {files
        .filter(({ route }) => modules[route.module])
        .map(({ name, route, label }) => (
          <ExportButton
            key={name}
            label={t(label)}
            spokenLabel={person && `${t(label)}, ${person.displayName}`}
            save={async () => saveFile(`${name}-to-${to}.csv`, route.produces, await call(route, { query }))}
          />
        ))}
    </>
  );
}
