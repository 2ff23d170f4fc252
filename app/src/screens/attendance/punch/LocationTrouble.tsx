import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Row } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { useAttempt } from '../../../services/api/useAttempt';
import { locator } from '../../../services/device/location';
import type { Trouble } from './usePunchButton';

const BROWSER_STEPS = ['open', 'allow', 'device', 'again'] as const;

export function LocationTrouble({ trouble }: { trouble: Trouble }): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useAttempt(showFailure);
  const [showsSteps, setShowsSteps] = useState(false);
  const { openSettings } = locator;
  const hasSetting = trouble !== 'noFix' && trouble !== 'insecure';
  return (
    <>
      <Callout
        tone={trouble === 'approximate' ? 'warning' : 'danger'}
        icon="location-outline"
        title={t(`attendance.location.${trouble}.title`)}
        message={t(`attendance.location.${trouble}.message`)}
      >
        {hasSetting && (
          <Row>
            <Button
              kind="secondary"
              size="small"
              icon="settings-outline"
              label={t('attendance.location.openSettings')}
              onPress={() => (openSettings ? void attempt(() => openSettings(trouble)) : setShowsSteps(true))}
            />
          </Row>
        )}
      </Callout>
      {showsSteps && (
        <Sheet title={t('attendance.location.browserTitle')} onClose={() => setShowsSteps(false)}>
          {BROWSER_STEPS.map((step) => (
            <Text key={step}>{t(`attendance.location.browserSteps.${step}`)}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
