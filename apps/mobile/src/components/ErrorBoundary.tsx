import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <View style={styles.content}>
          <EmptyState
            icon={CircleAlert}
            title="Something went wrong"
            message="Everything you saved is still here."
          >
            <Button label="Back to my closet" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </View>
      </ScreenFrame>
    );
  }
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: SPACING.gutter } });
