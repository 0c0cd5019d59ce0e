import type { ReactElement } from 'react';
import { describeError, isConnectionError } from '../../api';
import { ErrorState } from '../../components';

export function LoadError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const isOffline = isConnectionError(error);
  return (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? 'Your own closet still works offline.' : describeError(error)}
      onRetry={onRetry}
    />
  );
}
