import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { go } from '../../../navigation/go';
import type { PlanBranch } from '../../../services/schedule/plan';
import { useLayout } from '../../../theme/useLayout';

/** What to do first, while nothing is planned for the dates in view. */
export function FirstSteps({ branches }: { branches: readonly PlanBranch[] }): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const isNamed = branches.some(({ templates }) => templates.length > 0);
  return (
    <Card tone="accent" style={isDesktop && { flexDirection: 'row', alignItems: 'center' }}>
      <Column gap="none" grow={isDesktop}>
        <Text variant="rowTitle">{t('schedule.first.heading')}</Text>
        <Text variant="secondary">
          {t(isNamed ? 'schedule.first.thenPattern' : 'schedule.first.nameThem')}
        </Text>
      </Column>
      <Row wrap>
        {!isNamed && (
          <Button
            size="small"
            label={t('schedule.first.name')}
            onPress={() => go('schedule.templates', { add: 'now' })}
          />
        )}
        <Button
          size="small"
          kind={isNamed ? 'primary' : 'secondary'}
          label={t('schedule.pattern.add')}
          onPress={() => go('schedule.patterns', { add: 'now' })}
        />
        <Button
          size="small"
          kind="secondary"
          label={t('imports.rota')}
          onPress={() => go('schedule.import')}
        />
      </Row>
    </Card>
  );
}
