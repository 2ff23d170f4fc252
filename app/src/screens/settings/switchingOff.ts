import { orgRoutes } from '@gig/core/orgs/routes';
import type { ModuleName } from '@gig/core/orgs/schemas';
import { branchRoutes } from '@gig/core/branches/routes';
import { t } from '../../locales/i18n';
import { call } from '../../services/api/http';

/** What switching a module off would do now, beyond hiding it. Undefined if that is all. */
export async function readEffectOfSwitchingOff(name: ModuleName): Promise<string | undefined> {
  if (name === 'branches') {
    const { items } = await call(branchRoutes.list, { query: { archived: 'include', limit: 1 } });
    return items.length > 0 ? t('settings.modules.off.branches') : undefined;
  }
  if (name !== 'attendance' && name !== 'time') return undefined;
  const { checkedIn, timers } = await call(orgRoutes.running, {});
  const count = name === 'attendance' ? checkedIn : timers;
  return count > 0 ? t(`settings.modules.off.${name}`, { count }) : undefined;
}
