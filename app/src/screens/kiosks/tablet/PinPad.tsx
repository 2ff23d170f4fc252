import { PIN_LENGTH } from '@gig/core/kiosks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAttempt } from '../../../services/api/useAttempt';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { Panel } from './Panel';
import { IDLE_MS, useIdle } from './useIdle';

const DIGIT_ROWS = ['123', '456', '789'];

interface Props {
  title: string;
  prompt: string;
  /** Shown until there is an error to show. */
  hint?: string;
  /** Called at the last digit. If it fails, the pad says why and starts again. */
  onEnter: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

export function PinPad({ title, prompt, hint, onEnter, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { attempt, busy, error } = useAttempt();
  const [digits, setDigits] = useState('');
  useIdle(busy ? null : IDLE_MS, digits, onClose);

  function type(digit: string): void {
    if (busy) return;
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) void attempt(() => onEnter(pin).finally(() => setDigits('')));
  }

  const key = [styles.key, { minHeight: Math.min(92, height / 10) }];
  const face = { backgroundColor: colors.card, borderColor: colors.inputBorder, borderWidth: 1 };
  const drawDigit = (digit: string): ReactElement => (
    <Touchable key={digit} label={digit} onPress={() => type(digit)} style={[key, face]}>
      <Text variant="heroFigure">{digit}</Text>
    </Touchable>
  );
  const notes = (
    <>
      <Row
        gap="lg"
        role="img"
        aria-label={t('kiosks.tablet.entered', { entered: digits.length, digits: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { borderColor: colors.accent },
              place < digits.length && { backgroundColor: colors.accent },
            ]}
          />
        ))}
      </Row>
      {/* Its height is kept, so that no key moves under a finger. */}
      <View aria-live="polite" style={styles.message}>
        {busy && <ActivityIndicator aria-label={t('common.loading')} />}
        {!!error && !digits && (
          <Text role="alert" variant="rowTitle" ink="danger" center>
            {error}
          </Text>
        )}
        {!busy && !error && !!hint && (
          <Text ink="secondary" center>
            {hint}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <Panel title={title} subtitle={prompt} notes={notes}>
      {DIGIT_ROWS.map((row) => (
        <Row key={row} gap="md">
          {[...row].map(drawDigit)}
        </Row>
      ))}
      <Row gap="md">
        <Touchable label={t('common.cancel')} onPress={onClose} style={key}>
          <Text variant="heroTitle" ink="accent">
            {t('common.cancel')}
          </Text>
        </Touchable>
        {drawDigit('0')}
        <Touchable
          label={t('kiosks.tablet.deleteDigit')}
          onPress={() => !busy && setDigits(digits.slice(0, -1))}
          style={key}
        >
          <Icon name="backspace-outline" size={34} ink="accent" />
        </Touchable>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  dots: { justifyContent: 'center', paddingTop: space.md },
  dot: { width: 24, height: 24, borderRadius: radius.round, borderWidth: 2 },
  message: { minHeight: 44, justifyContent: 'center' },
});
