import type { NoticeKind } from '@gig/core/notices/kinds';
import type { NoticeMail } from '@gig/core/notices/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { PickerSheet } from '../../components/PickerSheet';
import { showFailure } from '../../components/Toast';
import { explain } from '../../services/api/http';
import { chooseMailedKinds } from '../../services/notices/notices';
import { useSession } from '../../stores/session';

/** Which of the kinds that the person gets are also mailed to them. */
export function MailChoice({
  offered,
  saved,
}: {
  offered: NoticeKind[];
  saved: NoticeMail;
}): ReactElement | null {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.user.email);
  const [chosen, setChosen] = useState<string[]>();
  const labelOf = (kind: NoticeKind): string => t(`notices.preferences.${kind}`);
  const mailed = offered.filter((kind) => saved.kinds.includes(kind));

  if (!email) return null;

  function save(): void {
    setChosen(undefined);
    const unlisted = saved.kinds.filter((kind) => !offered.includes(kind));
    chooseMailedKinds([...unlisted, ...offered.filter((kind) => chosen?.includes(kind))]).catch(
      (error: unknown) => showFailure(explain(error)),
    );
  }

  return (
    <Section title={t('notices.mail.heading')}>
      <GroupedList>
        <ListRow
          icon="mail-outline"
          title={t('notices.mail.to', { email })}
          subtitle={mailed.map(labelOf).join(' · ') || t('notices.mail.none')}
          onPress={() => setChosen(mailed)}
        />
      </GroupedList>
      {!saved.isDelivered && mailed.length > 0 && (
        <Callout tone="warning" message={t('notices.mail.noServer')} />
      )}
      {chosen && (
        <PickerSheet
          multiple
          title={t('notices.mail.heading')}
          options={offered.map((kind) => ({ value: kind, label: labelOf(kind) }))}
          selected={chosen}
          onChange={setChosen}
          onClose={save}
        />
      )}
    </Section>
  );
}
