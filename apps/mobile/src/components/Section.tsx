import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  variant?: 'subheading' | 'caption';
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  count,
  variant = 'subheading',
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <Row gap="sm" align="baseline" fill>
        <Text role="heading" variant={variant} style={styles.title}>
          {title}
        </Text>
        {count === undefined ? null : (
          <Text variant="mono" color="textSecondary">
            {count}
          </Text>
        )}
      </Row>
      {trailing}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
