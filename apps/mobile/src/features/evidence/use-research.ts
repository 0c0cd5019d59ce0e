import { describeError } from '../../api';
import { useApiMutation, useIsOnline, useShowToast } from '../../sync';

interface Research {
  refresh: () => void;
  isRefreshing: boolean;
  isOnline: boolean;
}

export function useResearch(pieceId: string): Research {
  const showToast = useShowToast();
  const research = useApiMutation('researchPiece', {
    syncs: true,
    invalidates: ['getClosetHistory', 'getPieceHistory'],
    onSuccess: ({ isFetching, sources }) => {
      if (isFetching) showToast({ message: 'Still reading pages. New prices will appear here.' });
      else if (sources.length === 0) showToast({ message: 'No listings found for this piece.' });
      else showToast({ message: 'Sources are up to date.', tone: 'success' });
    },
    onError: (error) => showToast({ message: describeError(error), tone: 'error' }),
  });
  return {
    refresh: () => research.mutate({ params: { pieceId } }),
    isRefreshing: research.isPending,
    isOnline: useIsOnline(),
  };
}
