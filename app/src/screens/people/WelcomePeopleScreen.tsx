import type { Member } from '@gig/core/people/schemas';
import { mayIssueCard, type SignInCard } from '@gig/core/people/waysIn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, NotLoaded } from '../../components/states';
import type { TableColumns } from '../../components/table/columns';
import { DataTable } from '../../components/table/DataTable';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { issueCards, mailInvites, useSendsMail } from '../../services/people/waysIn';
import { useMembership } from '../../stores/session';
import { useLayout } from '../../theme/useLayout';
import { CardsSheet } from './CardsSheet';
import { awaitedBy, useRoster, type RosterEntry } from './roster';
import { StatusChip } from './StatusChip';
import { useBranchNames } from './useBranchNames';
import { WayInSheet } from './WayInSheet';

function useColumns(): TableColumns<RosterEntry> {
  const { t } = useTranslation();
  const nameBranches = useBranchNames();
  const { modules } = useMembership().organisation;
  const branches = {
    key: 'branches',
    title: t('people.branches'),
    text: ({ branchIds }: RosterEntry) => nameBranches(branchIds) ?? '',
  };
  return [
    { key: 'name', title: t('people.name'), text: ({ name }) => name },
    ...(modules.branches ? [branches] : []),
    { key: 'email', title: t('accounts.email'), text: ({ member }) => member?.email ?? '', share: 3 },
    {
      key: 'status',
      title: t('people.welcome.status'),
      text: ({ status }) => (status === 'active' ? '' : t(`people.${status}`)),
      draw: ({ status }) => <StatusChip status={status} />,
    },
  ];
}

/** Those with no invite and no card start ticked, so mailing first leaves just the others for cards. */
export function WelcomePeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const sendsMail = useSendsMail();
  const columns = useColumns();
  const Buttons = useLayout().isPhone ? Column : Row;
  const roster = useRoster();
  const { attempt, busy, error } = useAttempt();
  const [chosenIds, choose] = useState<ReadonlySet<string>>();
  const [cards, showCards] = useState<SignInCard[]>();
  const [openId, open] = useState<string>();

  const waiting = roster.data && awaitedBy(membership, roster.data);
  const ids =
    chosenIds ?? new Set(waiting?.filter(({ status }) => status === 'notJoined').map(({ id }) => id));
  const ticked = (waiting ?? []).flatMap(({ id, member }): Member[] =>
    member && ids.has(id) ? [member] : [],
  );
  const toMail = sendsMail ? ticked.filter(({ email }) => email) : [];
  const toPrint = ticked.filter((member) => mayIssueCard(membership, member));
  const opened = waiting?.find(({ id }) => id === openId)?.member;

  async function mail(): Promise<void> {
    await mailInvites(toMail);
    choose(new Set(ticked.filter(({ email }) => !email).map(({ id }) => id)));
    showToast({ title: t('people.welcome.mailed', { count: toMail.length }) });
  }

  async function issue(): Promise<void> {
    showCards(await issueCards(toPrint));
    choose(undefined);
  }

  const footer = toMail.length + toPrint.length > 0 && (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      <Buttons gap="sm" style={{ justifyContent: 'flex-end' }}>
        {toMail.length > 0 && (
          <Button
            guarded
            icon="mail-outline"
            label={t('people.welcome.mail', { count: toMail.length })}
            onPress={() => void attempt(mail)}
            disabled={busy}
          />
        )}
        {toPrint.length > 0 && (
          <Button
            guarded
            kind={toMail.length > 0 ? 'secondary' : 'primary'}
            icon="qr-code-outline"
            label={t('people.welcome.cards', { count: toPrint.length })}
            onPress={() => void attempt(issue)}
            disabled={busy}
          />
        )}
      </Buttons>
    </>
  );

  return (
    <Screen title={t('people.welcome.title')} footer={footer}>
      {!waiting && <NotLoaded error={roster.error} retry={roster.retry} />}
      {waiting?.length === 0 && (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          hint={t('people.welcome.allIn')}
          action={{ label: t('people.title'), onPress: () => go('people.main') }}
        />
      )}
      {!!waiting?.length && (
        <>
          <Text variant="secondary">
            {t(sendsMail ? 'people.welcome.help' : 'people.welcome.helpWithNoMail')}
          </Text>
          <DataTable
            label={t('people.welcome.title')}
            columns={columns}
            items={waiting}
            ticks={{ ids, onChange: choose }}
            onOpen={({ id }) => open(id)}
          />
        </>
      )}
      {cards && <CardsSheet cards={cards} onClose={() => showCards(undefined)} />}
      {opened && <WayInSheet member={opened} onClose={() => open(undefined)} />}
    </Screen>
  );
}
