import type { ReactElement } from 'react';
import { useClosets } from '../../sync';
import { useClosetHistory } from './use-closet-history';

function ClosetHistoryObserver({ closetId }: { closetId: string }): null {
  useClosetHistory(closetId);
  return null;
}

/** Keeps the stored history of every closet current, for offline use. Renders nothing. */
export function HistoryPrefetcher(): ReactElement[] {
  return useClosets().map(({ id }) => <ClosetHistoryObserver key={id} closetId={id} />);
}
