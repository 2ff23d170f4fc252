import type { ReactElement } from 'react';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useHome } from '../../services/home';

function GetStarted(): ReactElement | null {
  const setup = useHome().data?.setup;
  if (!setup?.needsBranch && !setup?.needsCrew) return null;
  return (
    <Section title={t('people.setup.title')}>
      <GroupedList>
        {setup.needsCrew && (
          <ListRow
            icon="grid-outline"
            tone="violet"
            title={t('people.setup.modules')}
            subtitle={t('people.setup.modulesHelp')}
            onPress={() => go('settings.modules')}
          />
        )}
        {setup.needsBranch && (
          <ListRow
            icon="business-outline"
            tone="blue"
            title={t('people.setup.branch')}
            subtitle={t('people.setup.branchHelp')}
            onPress={() => go('branches.main', { edit: 'new' })}
          />
        )}
        {setup.needsCrew && (
          <ListRow
            icon="person-add-outline"
            tone="yellow"
            title={t('people.setup.crew')}
            subtitle={t('people.setup.crewHelp')}
            onPress={() => go('people.main', { invite: 'new' })}
          />
        )}
      </GroupedList>
    </Section>
  );
}

export const setupHomeParts: HomeParts = {
  order: 10,
  role: 'owner',
  Lead: GetStarted,
  pendingActions: ({ setup }) => [
    {
      title: t('people.setup.unplaced'),
      count: setup?.unplaced ?? 0,
      icon: 'business-outline',
      tone: 'yellow',
      onPress: () =>
        setup?.needsBranch ? go('branches.main', { edit: 'new' }) : go('people.main', { branch: 'none' }),
    },
  ],
};
