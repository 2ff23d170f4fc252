import { msBetween } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { go } from '../../navigation/go';
import { useNow } from '../../services/clock';
import { useUnsentWrites } from '../../services/queue/writes';
import { useConnection } from '../../stores/connection';
import { space } from '../../theme/tokens';
import { toneOf } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

/** Every write is pending for a moment, which is no news. */
const LONG_WAIT_MS = 10_000;

/** Leads to the unsent items when one has failed or is held up. */
export function UnsentSign(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const writes = useUnsentWrites();
  const now = useNow(LONG_WAIT_MS / 2);
  const hasTrouble = useConnection(({ trouble }) => trouble !== null);
  const failed = writes.filter(({ state }) => state === 'failed').length;
  const isHeldUp = writes.some(({ madeAt }) => hasTrouble || msBetween(madeAt, now) > LONG_WAIT_MS);
  if (failed === 0 && !isHeldUp) return null;

  const ink = toneOf.sync[failed > 0 ? 'failed' : 'pending'];
  const label =
    failed > 0 ? t('sync.refused', { count: failed }) : t('sync.waiting', { count: writes.length });
  return (
    <Touchable
      label={label}
      onPress={() => go('home.unsent')}
      style={[styles.sign, { backgroundColor: colors.tones[ink].wash }]}
    >
      <Icon name={failed > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'} size={18} ink={ink} />
      <Text variant="label" ink={ink} style={{ flex: 1 }}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
