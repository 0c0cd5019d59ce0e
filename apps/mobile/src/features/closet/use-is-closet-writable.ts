import { isClosetWritable } from '@worthrobe/contract';
import { useClosets, useUser } from '../../sync';

export function useIsClosetWritable(closetId: string): boolean {
  return isClosetWritable(closetId, useClosets(), useUser().membership);
}
