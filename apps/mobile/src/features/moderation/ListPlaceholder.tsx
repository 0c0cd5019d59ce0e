import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonRows } from '../../components';
import { SPACING } from '../../theme';
import { LoadError } from '../sync-status/LoadError';

interface ListPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a list that has no data yet. */
export function ListPlaceholder({ error, onRetry }: ListPlaceholderProps): ReactElement {
  return (
    <View style={styles.container}>
      {error ? <LoadError error={error} onRetry={onRetry} /> : <SkeletonRows rowCount={5} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.gutter } });
