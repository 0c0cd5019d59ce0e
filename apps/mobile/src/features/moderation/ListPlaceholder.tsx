import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError, isConnectionError } from '../../api';
import { ErrorState, SkeletonRows } from '../../components';
import { SPACING } from '../../theme';

interface ListPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a list that has no data yet. */
export function ListPlaceholder({ error, onRetry }: ListPlaceholderProps): ReactElement {
  return (
    <View style={styles.container}>
      {error ? (
        <ErrorState
          message={describeError(error)}
          isOffline={isConnectionError(error)}
          onRetry={onRetry}
        />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.gutter } });
