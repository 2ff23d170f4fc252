import type { ShiftTemplate } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { formatHours, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useScreenParams } from '../../../navigation/go';
import { useZone } from '../../../services/clock';
import type { PlanBranch } from '../../../services/schedule/plan';
import { usePlanBranches } from '../../../services/schedule/usePlan';
import { describeWeekdays, formatTimes, iconOfTimes, toneOfTimes } from '../describe';
import { NewTemplateSheet, TemplateSheet } from './TemplateSheet';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const [params, setParams] = useScreenParams<'schedule.templates'>();
  const [opened, setOpened] = useState<{ template: ShiftTemplate; branchName?: string }>();
  const read = usePlanBranches();
  const items = read.data
    ?.filter(({ templates }) => templates.length > 0)
    .map((branch) => ({ id: String(branch.id), branch }));
  const add = { label: t('schedule.named.add'), onPress: () => setParams({ add: 'now' }) };

  function drawRow(branch: PlanBranch, template: ShiftTemplate): ReactElement {
    const branchName = branch.id ? branch.name : undefined;
    const title = `${template.name} ${formatTimes(template)}`;
    const subtitle = joinFacts(
      t('schedule.people', { count: template.needed }),
      describeWeekdays(template.weekdays),
      template.breakMin > 0 && t('schedule.named.break', { length: formatHours(template.breakMin) }),
    );
    return (
      <ListRow
        key={template.id}
        icon={iconOfTimes(template)}
        tone={toneOfTimes(template)}
        title={title}
        subtitle={subtitle}
        spokenLabel={[branchName, title, subtitle].filter(Boolean).join(', ')}
        onPress={() => setOpened({ template, branchName })}
      />
    );
  }

  return (
    <ListScreen
      narrow
      title={t('schedule.named.heading')}
      action={add}
      list={{ ...read, data: items }}
      renderItem={({ branch }) => (
        <Section title={joinFacts(branch.name, nameOtherZone(branch.zone, zone))}>
          <GroupedList>{branch.templates.map((template) => drawRow(branch, template))}</GroupedList>
        </Section>
      )}
      empty={
        <EmptyState icon="pricetags-outline" tone="green" hint={t('schedule.named.empty')} action={add} />
      }
    >
      {read.data && params.add && (
        <NewTemplateSheet branches={read.data} onClose={() => setParams({ add: undefined })} />
      )}
      {opened && <TemplateSheet {...opened} onClose={() => setOpened(undefined)} />}
    </ListScreen>
  );
}
