import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { catchUp } from '../../services/live';
import { useConnection } from '../../stores/connection';
import { space } from '../../theme/tokens';

function retry(): void {
  useConnection.setState({ trouble: null });
  catchUp();
}

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const kind = useConnection(({ trouble }) => trouble?.kind);
  if (!kind) return null;
  return (
    <View style={{ padding: space.sm }}>
      <Callout
        tone="warning"
        icon="cloud-offline-outline"
        message={t(`sync.${kind}`)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}
