import { formatInviteCode } from '@gig/core/people/invites';
import type { Invite } from '@gig/core/people/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Fact } from '../../components/GroupedList';
import { Column, Halves } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatMoment } from '../../locales/format';
import { useAttempt } from '../../services/api/useAttempt';
import { shareText } from '../../services/device/shareText';
import { joinLink, revokeInvite } from '../../services/people/invites';
import { useMembership } from '../../stores/session';
import { useBranchNames } from './useBranchNames';

export function InviteCodeSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const branches = useBranchNames()(invite.branchId ? [invite.branchId] : []);
  const branch = invite.memberId ? undefined : branches;
  const { attempt, error } = useAttempt();
  const [isCopied, setCopied] = useState(false);
  const [isRevoking, setRevoking] = useState(false);
  const [code, link] = [formatInviteCode(invite.code), joinLink(invite)];

  async function share(): Promise<void> {
    const outcome = await shareText(
      t('people.invite.message', { organisation: organisation.name, link, code }),
    );
    setCopied(outcome === 'copied');
  }

  async function revoke(): Promise<void> {
    await revokeInvite(invite.id);
    onClose();
    showToast({ title: t('people.invite.revoked') });
  }

  if (isRevoking) {
    return (
      <ConfirmSheet
        danger
        title={t('people.invite.revokeTitle')}
        message={t(invite.memberId ? 'people.invite.revokeNamed' : 'people.invite.revokeMessage')}
        confirmLabel={t('people.invite.revoke')}
        onConfirm={revoke}
        onClose={() => setRevoking(false)}
      />
    );
  }

  const footer = (
    <>
      {isCopied && <Callout tone="success" message={t('people.invite.copied')} />}
      {!!error && <Callout tone="danger" message={error} />}
      <Halves>
        <Button kind="softDanger" label={t('people.invite.revoke')} onPress={() => setRevoking(true)} />
        <Button icon="share-outline" label={t('people.invite.share')} onPress={() => void attempt(share)} />
      </Halves>
    </>
  );
  return (
    <Sheet title={t('people.invite.codeTitle')} onClose={onClose} footer={footer}>
      <Card tone="accent" shape="hero">
        <Text
          selectable
          testID="invite-code"
          variant="heroFigure"
          ink="accent"
          center
          style={{ letterSpacing: 3 }}
        >
          {code}
        </Text>
      </Card>
      <Column gap="xs">
        <Text variant="secondary">{t('people.invite.once')}</Text>
        <Text selectable variant="label">
          {link}
        </Text>
      </Column>
      <Column gap="sm">
        {!!invite.name && <Fact label={t('people.invite.for')} value={invite.name} />}
        <Fact label={t('people.role')} value={t(`common.roles.${invite.role}`)} />
        {branch && <Fact label={t('common.branch')} value={branch} />}
        <Fact
          label={t('people.invite.expires')}
          value={formatMoment(invite.expiresAt, organisation.timeZone)}
        />
      </Column>
    </Sheet>
  );
}
