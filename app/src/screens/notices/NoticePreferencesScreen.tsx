import { noticeKinds, type NoticeKind } from '@gig/core/notices/kinds';
import { optionalKinds, topicOf, type NoticeTopic, type OptionalKind } from '@gig/core/notices/schemas';
import { moduleNames, type ModuleName } from '@gig/core/orgs/schemas';
import type { Role } from '@gig/core/people/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { IconSquare } from '../../components/Icon';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { showFailure } from '../../components/Toast';
import { isShownTo } from '../../navigation/section';
import { explain } from '../../services/api/http';
import { changeNoticePreferences, useNoticeMail, useNoticePreferences } from '../../services/notices/notices';
import { useMembership } from '../../stores/session';
import { lookOfKind } from './lookOfKind';
import { MailChoice } from './MailChoice';

const moduleOfTopic: Record<NoticeTopic, ModuleName | undefined> = {
  task: 'tasks',
  leave: 'leave',
  attendance: 'attendance',
  correction: 'attendance',
  schedule: 'attendance',
  cover: 'attendance',
  deletion: undefined,
};

/** For the kinds that a worker never gets. */
const leastRoleOf: Partial<Record<NoticeKind, Role>> = {
  'leave.requested': 'manager',
  'leave.cancelled': 'manager',
  'correction.requested': 'manager',
  'cover.missed': 'manager',
  'cover.asked': 'manager',
  'cover.offered': 'manager',
  'deletion.requested': 'owner',
};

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
  const { data: mail } = useNoticeMail();
  const kinds = noticeKinds.filter((kind) =>
    isShownTo(membership, { module: moduleOfTopic[topicOf(kind)], role: leastRoleOf[kind] }),
  );
  const switchable = (module: ModuleName): OptionalKind[] =>
    optionalKinds.filter((kind) => kinds.includes(kind) && moduleOfTopic[topicOf(kind)] === module);
  return (
    <Screen narrow title={t('notices.preferences.title')} subtitle={t('notices.preferences.subtitle')}>
      <Loaded from={preferences}>
        {(saved) => (
          <>
            {mail && (
              <MailChoice
                saved={mail}
                offered={kinds.filter((kind) => saved[kind as OptionalKind] !== false)}
              />
            )}
            {moduleNames
              .filter((module) => switchable(module).length > 0)
              .map((module) => (
                <Section key={module} title={t(`${module}.title`)}>
                  <Card>
                    {switchable(module).map((kind) => (
                      <KindToggle key={kind} kind={kind} saved={saved[kind]} />
                    ))}
                  </Card>
                </Section>
              ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
