import type { MissingStep } from '@gig/core/tasks/proof';
import type { ChecklistItem } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';

/** The steps that are left when somebody finishes, with what each lacks of what it must have. */
export function StepList({ steps }: { steps: (ChecklistItem & Partial<MissingStep>)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {steps.map(({ id, text, lacksTick, lacksPhoto }) => (
        <Row key={id}>
          <Icon name={lacksPhoto ? 'camera-outline' : 'remove-outline'} ink="secondary" />
          <Column grow gap="none">
            <Text variant="rowTitle">{text}</Text>
            {(lacksTick || lacksPhoto) && (
              <Text variant="secondary">
                {joinFacts(lacksTick && t('tasks.missing.tick'), lacksPhoto && t('tasks.missing.photo'))}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
