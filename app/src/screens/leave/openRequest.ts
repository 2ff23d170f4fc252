import { go } from '../../navigation/go';

export function openRequest(request: string): void {
  go('leave.main', { request });
}
