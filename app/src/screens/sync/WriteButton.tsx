import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { QueuedWrite } from '../../services/queue/queuedWrite';

interface Props {
  write: QueuedWrite;
}

/** One of many alike in the list, so a screen reader hears which write it acts on. */
export function WriteButton({ write, ...button }: Props & ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  const spokenLabel = t('sync.actOn', { action: button.label, label: write.label });
  return <Button {...button} size="small" spokenLabel={spokenLabel} />;
}

export function FixButton(props: Props & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <WriteButton {...props} label={t('sync.fix')} icon="create-outline" />;
}
