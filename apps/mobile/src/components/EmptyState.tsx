import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Button } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** Actions below the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      {icon ? <IconTile icon={icon} size={56} /> : illustration}
      <Stack gap="xs" style={styles.column}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  isOffline?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  isOffline = false,
  title = isOffline ? 'Needs a connection' : "That didn't load",
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  const illustration = (
    <IconTile
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      size={56}
    />
  );
  return (
    <EmptyState title={title} message={message} illustration={illustration}>
      {onRetry ? <Button label="Try again" variant="secondary" onPress={onRetry} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl },
  column: { width: '100%', maxWidth: 320 },
});
