import { deletionRoutes } from '@gig/core/deletion/routes';
import { perform } from '../api';

export function eraseMember(id: string): Promise<void> {
  return perform(deletionRoutes.eraseMember, { params: { id } });
}
