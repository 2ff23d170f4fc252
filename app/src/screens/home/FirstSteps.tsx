import type { FirstStep, FirstStepName } from '@gig/core/home/firstSteps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { Column, Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { space } from '../../theme/tokens';

const open: Record<FirstStepName, (done: boolean) => void> = {
  branch: (done) => go('branches.main', done ? undefined : { edit: 'new' }),
  people: (done) => go('people.main', done ? undefined : { invite: 'new' }),
  shifts: () => go('schedule.main'),
  checkIn: () => go('people.main'),
  task: () => go('tasks.main'),
};

const importScreens = {
  branch: 'branches.import',
  people: 'people.import',
  shifts: 'schedule.import',
} as const;

function Step({ name, done }: FirstStep): ReactElement {
  const { t } = useTranslation();
  const title = t(`home.firstSteps.${name}`);
  return (
    <Row gap="none">
      <Column grow>
        <ListRow
          title={title}
          subtitle={done ? undefined : t(`home.firstSteps.${name}Help`)}
          spokenLabel={done ? t('home.firstSteps.done', { step: title }) : undefined}
          leading={
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              ink={done ? 'success' : 'secondary'}
            />
          }
          onPress={() => open[name](done)}
        />
      </Column>
      {!done && name !== 'checkIn' && name !== 'task' && (
        <Column style={{ paddingRight: space.lg }}>
          <Button
            kind="soft"
            size="small"
            label={t('home.firstSteps.import')}
            spokenLabel={t(`home.firstSteps.${name}Import`)}
            onPress={() => go(importScreens[name])}
          />
        </Column>
      )}
    </Row>
  );
}

export function FirstSteps({ steps }: { steps: readonly FirstStep[] }): ReactElement {
  const { t } = useTranslation();
  const done = steps.filter((step) => step.done).length;
  return (
    <Section
      title={t('home.firstSteps.title')}
      trailing={<Text variant="secondary">{t('home.firstSteps.progress', { done, all: steps.length })}</Text>}
    >
      <GroupedList>
        {steps.map((step) => (
          <Step key={step.name} {...step} />
        ))}
      </GroupedList>
      <Button
        kind="plain"
        size="small"
        label={t('home.firstSteps.modules')}
        onPress={() => go('settings.modules')}
      />
    </Section>
  );
}
