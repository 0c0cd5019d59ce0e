import type { ReactElement } from 'react';
import { describeError, hasErrorCode, isConnectionError } from '../../api';
import { ErrorState } from '../../components';

interface LoadErrorProps {
  error: Error;
  offlineMessage?: string;
  onRetry: () => void;
}

export function LoadError({
  error,
  offlineMessage = 'Your own closet still works offline.',
  onRetry,
}: LoadErrorProps): ReactElement {
  const isOffline = isConnectionError(error);
  // The button below already says "Try again".
  const message = hasErrorCode(error, 'internal_error')
    ? 'Something went wrong on the server.'
    : describeError(error);
  return (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? offlineMessage : message}
      onRetry={onRetry}
    />
  );
}
