import type { FirstStep, FirstStepName } from '@gig/core/home/firstSteps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { space } from '../../theme/tokens';

const open: Record<FirstStepName, (done: boolean) => void> = {
  branch: (done) => go('branches.main', done ? undefined : { edit: 'new' }),
  people: (done) => go('people.main', done ? undefined : { open: 'add' }),
  shifts: () => go('schedule.main'),
  checkIn: () => go('people.welcome'),
  task: () => go('tasks.main'),
};

const importScreens = {
  branch: 'branches.import',
  people: 'people.import',
  shifts: 'schedule.import',
} as const;

const TICK = 24;

/** Only the step that is next offers its import, so the list has one thing that stands out. */
function Step({ name, done, isNext }: FirstStep & { isNext: boolean }): ReactElement {
  const { t } = useTranslation();
  const title = t(`home.firstSteps.${name}`);
  const tick = (
    <Icon
      name={done ? 'checkmark-circle' : 'ellipse-outline'}
      size={TICK}
      ink={done ? 'success' : 'secondary'}
    />
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={done ? undefined : t(`home.firstSteps.${name}Help`)}
        spokenLabel={done ? t('home.firstSteps.done', { step: title }) : undefined}
        leading={tick}
        onPress={() => open[name](done)}
      />
      {isNext && name !== 'checkIn' && name !== 'task' && (
        <Row style={{ paddingLeft: space.lg + TICK + space.md, paddingBottom: space.md }}>
          <Button
            kind="soft"
            size="small"
            icon="cloud-upload-outline"
            label={t(`home.firstSteps.${name}Import`)}
            onPress={() => go(importScreens[name])}
          />
        </Row>
      )}
    </>
  );
}

export function FirstSteps({ steps }: { steps: readonly FirstStep[] }): ReactElement {
  const { t } = useTranslation();
  const next = steps.find((step) => !step.done);
  const done = steps.filter((step) => step.done).length;
  return (
    <Section
      title={t('home.firstSteps.title')}
      trailing={<Text variant="secondary">{t('home.firstSteps.progress', { done, all: steps.length })}</Text>}
    >
      <GroupedList>
        {steps.map((step) => (
          <Step key={step.name} {...step} isNext={step === next} />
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
