import type { KioskPerson } from '@gig/core/kiosks/schemas';
import { plusMs, timeIn } from '@gig/core/zone';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { useColumn } from '../../../components/Screen';
import { EmptyState, NotLoaded } from '../../../components/states';
import { Heading, Text } from '../../../components/Text';
import { Unreachable } from '../../../services/api/transport';
import { useNow } from '../../../services/clock';
import { useTablet } from '../../../services/kiosks/connection';
import { readRoster, runTablet } from '../../../services/kiosks/tablet';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import { Ended } from './Ended';
import { Leaving } from './Leaving';
import { Names } from './Names';
import { SyncLine } from './UnsentPunches';
import { Visit } from './Visit';

/** A browser lets go of the screen whenever its page is hidden, so each return asks anew. */
function useScreenOn(): void {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    const listening = AppState.addEventListener('change', () => setChanges((count) => count + 1));
    return () => listening.remove();
  }, []);
  useKeepAwake(`kiosk ${changes}`, { suppressDeactivateWarnings: true });
}

function Clock({ zone }: { zone: string }): ReactElement {
  const skewMs = useTablet((tablet) => tablet.skewMs);
  const { isPhone } = useLayout();
  return (
    <Text
      variant={isPhone ? 'figure' : 'heroFigure'}
      style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}
    >
      {timeIn(plusMs(useNow(1000), skewMs), zone)}
    </Text>
  );
}

function Running(): ReactElement {
  const { t } = useTranslation();
  const { roster, stop, isOffline } = useTablet();
  const column = useColumn(false);
  const { isPhone } = useLayout();
  const [shown, setShown] = useState<KioskPerson | 'leaving' | 'names'>('names');
  const back = (): void => setShown('names');

  function drawBody(): ReactElement {
    if (shown === 'leaving') return <Leaving onClose={back} />;
    if (stop) return <EmptyState icon="pause-outline" tone="warning" hint={t('kiosks.tablet.paused')} />;
    if (!roster)
      return (
        <NotLoaded error={isOffline ? new Unreachable('offline') : null} retry={() => void readRoster()} />
      );
    if (shown === 'names') return <Names roster={roster} onChoose={setShown} />;
    return <Visit person={shown} zone={roster.timeZone} onClose={back} />;
  }

  return (
    <Column grow style={[column, { paddingTop: space.lg }]}>
      <Row gap="md">
        <Column grow gap="none">
          <Heading level={1} variant={isPhone ? 'heroTitle' : 'pageTitle'} numberOfLines={1}>
            {roster?.branchName ?? t('attendance.kiosk')}
          </Heading>
          {roster && (
            <Text variant="secondary" numberOfLines={1}>
              {roster.name}
            </Text>
          )}
        </Column>
        {roster && <Clock zone={roster.timeZone} />}
        <IconButton
          icon="lock-closed-outline"
          label={t('kiosks.leaving.title')}
          onPress={() => setShown('leaving')}
        />
      </Row>
      {shown === 'names' && <SyncLine />}
      {drawBody()}
    </Column>
  );
}

/** All that a device shows while it is a kiosk. It stands outside the navigator, so no link leads anywhere else. */
export function KioskModeScreen(): ReactElement {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const stop = useTablet((tablet) => tablet.stop);
  useEffect(runTablet, []);
  useScreenOn();
  if (stop === 'revoked' || stop === 'unknown') return <Ended stop={stop} />;
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View role="main" style={[{ flex: 1, backgroundColor: colors.page }, insets]}>
      <Running />
    </View>
  );
}
