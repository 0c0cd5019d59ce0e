import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from './SplitRow';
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
  const heading = (
    <Row gap="sm" align="baseline">
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {count === undefined ? null : (
        <Text variant="mono" color="textSecondary">
          {count}
        </Text>
      )}
    </Row>
  );
  return trailing ? (
    <SplitRow start={heading} align="center">
      {trailing}
    </SplitRow>
  ) : (
    heading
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
