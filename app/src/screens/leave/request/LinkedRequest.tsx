import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScreenParams } from '../../../navigation/go';
import { RequestSheet } from './RequestSheet';

/** The request that the screen's `request` parameter names. */
export function LinkedRequest(): ReactElement | null {
  const [{ request }, setParams] = useScreenParams<'leave.mine'>();
  const isFocused = useIsFocused();
  if (!request || !isFocused) return null;
  return <RequestSheet key={request} id={request} onClose={() => setParams({ request: undefined })} />;
}
