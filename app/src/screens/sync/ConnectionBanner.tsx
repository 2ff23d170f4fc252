import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { catchUp } from '../../services/stream/liveUpdates';
import { useConnection } from '../../stores/connection';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Most drops heal sooner than this, and are not worth a word. */
const QUIET_MS = 3000;

function retry(): void {
  useConnection.setState({ trouble: null });
  catchUp();
}

function NotLiveSign(): ReactElement | null {
  const { t } = useTranslation();
  const [isLasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLasting) return null;
  return (
    <Row role="status" style={{ justifyContent: 'center', padding: space.xs }}>
      <Icon name="sync-outline" size={14} ink="secondary" />
      <Text variant="secondary">{t('sync.notLive')}</Text>
    </Row>
  );
}

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const kind = useConnection(({ trouble }) => trouble?.kind);
  const isDropped = useConnection(({ stream }) => stream === 'dropped');
  if (!kind) return isDropped ? <NotLiveSign /> : null;
  return (
    <Row
      role="alert"
      style={{ backgroundColor: colors.tones.warning.wash, paddingLeft: space.lg, paddingRight: space.xs }}
    >
      <Icon name="cloud-offline-outline" size={18} ink="warning" />
      <Text variant="secondary" ink="warning" style={{ flex: 1, paddingVertical: space.xs }}>
        {t(`sync.trouble.${kind}`)}
      </Text>
      <Button kind="plain" size="small" label={t('common.retry')} onPress={retry} />
    </Row>
  );
}
