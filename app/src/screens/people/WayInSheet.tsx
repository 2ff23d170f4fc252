import type { Invite, Member } from '@gig/core/people/schemas';
import { mayIssueCard, type SignInCard } from '@gig/core/people/waysIn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAttempt } from '../../services/api/useAttempt';
import { createInvite, useOpenInvites } from '../../services/people/invites';
import { issueCards, mailInvites, useSendsMail } from '../../services/people/waysIn';
import { useMembership } from '../../stores/session';
import { CardHistory } from './CardHistory';
import { CardsSheet } from './CardsSheet';
import { InviteCodeSheet } from './InviteCodeSheet';

/** The ways in for one person who has no e-mail account. */
export function WayInSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const sendsMail = useSendsMail();
  const openInvite = useOpenInvites().data?.find(({ memberId }) => memberId === member.id);
  const { attempt, busy, error } = useAttempt();
  const [cards, showCards] = useState<SignInCard[]>();
  const [invite, showInvite] = useState<Invite>();
  const [isReplacing, setReplacing] = useState(false);
  const { displayName: name, email } = member;
  const hasCard = member.account === 'card' || !!member.cardUntil;

  const issue = (): Promise<void> => issueCards([member]).then(showCards);
  const showCode = async (): Promise<void> =>
    showInvite(openInvite ?? (await createInvite({ memberId: member.id, name: '' })));
  async function mail(): Promise<void> {
    await mailInvites([member]);
    showToast({ title: t('people.welcome.mailed', { count: 1 }), message: email ?? undefined });
  }

  if (cards) return <CardsSheet cards={cards} onClose={() => showCards(undefined)} />;
  if (invite) return <InviteCodeSheet invite={{ ...invite, name }} onClose={() => showInvite(undefined)} />;
  if (isReplacing) {
    return (
      <ConfirmSheet
        title={t('people.cards.replaceTitle', { name })}
        message={t('people.cards.replaceMessage')}
        confirmLabel={t('people.cards.another')}
        onConfirm={issue}
        onClose={() => setReplacing(false)}
      />
    );
  }

  return (
    <Sheet title={t('people.wayIn.title')} subtitle={name} onClose={onClose}>
      <Text>{t('people.wayIn.help')}</Text>
      <Column gap="sm">
        {mayIssueCard(membership, member) && (
          <Button
            icon="qr-code-outline"
            label={t(hasCard ? 'people.cards.another' : 'people.cards.issue')}
            onPress={() => (hasCard ? setReplacing(true) : void attempt(issue))}
            disabled={busy}
          />
        )}
        {sendsMail && !!email && (
          <Button
            kind="secondary"
            icon="mail-outline"
            label={t('people.wayIn.mail')}
            onPress={() => void attempt(mail)}
            disabled={busy}
          />
        )}
        <Button
          kind="secondary"
          icon="ticket-outline"
          label={t('people.wayIn.code')}
          onPress={() => void attempt(showCode)}
          disabled={busy}
        />
      </Column>
      {!!error && <Callout tone="danger" message={error} />}
      <CardHistory memberId={member.id} />
    </Sheet>
  );
}
