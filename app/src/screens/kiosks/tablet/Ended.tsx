import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showFailure, showToast } from '../../../components/Toast';
import { useAttempt } from '../../../services/api/useAttempt';
import { shareText } from '../../../services/device/shareText';
import { useTablet } from '../../../services/kiosks/connection';
import { closeTablet, kioskQueue } from '../../../services/kiosks/tablet';
import { WelcomeCard } from '../../accounts';
import { PunchList } from './UnsentPunches';

/** A manager has revoked it already, so anybody may close it, once the punches that can still be sent have gone. */
export function Ended({ stop }: { stop: 'revoked' | 'unknown' }): ReactElement {
  const { t } = useTranslation();
  const unsent = useTablet((tablet) => tablet.writes).filter(({ state }) => state !== 'delivered');
  const { attempt } = useAttempt(showFailure);
  const [isDiscarding, setDiscarding] = useState(false);
  const isSending = stop === 'revoked' && unsent.some(({ state }) => state === 'pending');

  async function share(): Promise<void> {
    if ((await shareText(unsent.map(({ label }) => label).join('\n'))) === 'copied')
      showToast({ title: t('sync.copied') });
  }

  async function discard(): Promise<void> {
    for (const { key } of unsent) await kioskQueue()?.discard(key);
  }

  return (
    <WelcomeCard title={t('kiosks.ended.title')} subtitle={t(`kiosks.ended.${stop}`)}>
      {isSending && <Callout tone="info" icon="cloud-upload-outline" message={t('kiosks.ended.sending')} />}
      {!isSending && unsent.length > 0 && (
        <>
          <Callout tone="warning" message={t('kiosks.ended.left', { count: unsent.length })} />
          <PunchList writes={unsent} />
          <Button
            kind="secondary"
            icon="share-outline"
            label={t('sync.share')}
            onPress={() => void attempt(share)}
          />
          <Button kind="softDanger" label={t('common.discard')} onPress={() => setDiscarding(true)} />
        </>
      )}
      <Button
        label={t('kiosks.ended.close')}
        onPress={() => void attempt(closeTablet)}
        disabled={isSending}
      />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('kiosks.ended.discardTitle')}
          message={t('kiosks.ended.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </WelcomeCard>
  );
}
