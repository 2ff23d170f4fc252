import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';

export const setupHomeParts: HomeParts = {
  order: 10,
  role: 'owner',
  pendingActions: ({ setup }) => [
    {
      title: t('people.unplaced'),
      count: setup?.unplaced ?? 0,
      icon: 'business-outline',
      tone: 'yellow',
      onPress: () =>
        setup?.needsBranch ? go('branches.main', { edit: 'new' }) : go('people.main', { branch: 'none' }),
    },
  ],
};
