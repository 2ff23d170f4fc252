import { optionalKinds, topicOf, type OptionalKind } from '@gig/core/notices/schemas';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { IconSquare } from '../../components/Icon';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { showFailure } from '../../components/Toast';
import { explain } from '../../services/api/http';
import { changeNoticePreferences, useNoticePreferences } from '../../services/notices/notices';
import { useMembership } from '../../stores/session';
import { lookOfKind } from './lookOfKind';

const groups = [
  { module: 'tasks', topic: 'task' },
  { module: 'leave', topic: 'leave' },
] as const;

const managersKinds: OptionalKind[] = ['leave.requested', 'leave.cancelled'];

function KindToggle({ kind, saved }: { kind: OptionalKind; saved: boolean }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<boolean>();
  // The choice shows at once, and gives way when the server's answer agrees.
  if (chosen === saved) setChosen(undefined);

  function choose(isOn: boolean): void {
    setChosen(isOn);
    changeNoticePreferences({ [kind]: isOn }).catch((error: unknown) => {
      setChosen(undefined);
      showFailure(explain(error));
    });
  }

  return (
    <Toggle
      label={t(`notices.preferences.${kind}`)}
      leading={<IconSquare {...lookOfKind[kind]} />}
      value={chosen ?? saved}
      onChange={choose}
    />
  );
}

export function NoticePreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const preferences = useNoticePreferences();
  const shown = groups.filter(({ module }) => membership.organisation.modules[module]);
  const kinds = optionalKinds.filter(
    (kind) => hasRole(membership, 'manager') || !managersKinds.includes(kind),
  );
  return (
    <Screen narrow title={t('notices.preferences.title')} subtitle={t('notices.preferences.subtitle')}>
      {shown.length === 0 && (
        <EmptyState icon="notifications-off-outline" hint={t('notices.preferences.nothing')} />
      )}
      <Loaded from={preferences}>
        {(saved) =>
          shown.map(({ module, topic }) => (
            <Section key={module} title={t(`notices.preferences.${module}Heading`)}>
              <Card>
                {kinds
                  .filter((kind) => topicOf(kind) === topic)
                  .map((kind) => (
                    <KindToggle key={kind} kind={kind} saved={saved[kind]} />
                  ))}
              </Card>
            </Section>
          ))
        }
      </Loaded>
    </Screen>
  );
}
