import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface InlineAlertProps {
  message: string;
  title?: string;
  /** A `danger` alert is announced to screen readers. */
  tone?: Tone;
  icon?: IconComponent;
  /** Actions below the message. */
  children?: ReactNode;
}

export function InlineAlert({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' || tone === 'warning' ? CircleAlert : Info,
  children,
}: InlineAlertProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.alert, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={18} color={text} />
      <Stack gap="sm" fill>
        <Stack accessible role={isError ? 'alert' : undefined}>
          {title ? (
            <Text variant="footnoteStrong" color={tone === 'neutral' ? 'text' : text}>
              {title}
            </Text>
          ) : null}
          <Text variant="footnote" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
            {message}
          </Text>
        </Stack>
        {children ? (
          <Row gap="sm" wrap>
            {children}
          </Row>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ alert: { padding: SPACING.md, borderRadius: RADII.control } });
