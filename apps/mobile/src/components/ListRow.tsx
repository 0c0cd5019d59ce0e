import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useBreakpoints } from '../theme';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Shown in the place of `value`, in a style of its own. */
  figure?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Without horizontal padding, for rows outside a card. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  figure,
  icon,
  leading,
  onPress,
  disabled = false,
  trailing = onPress && !disabled ? (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  ) : null,
  isDestructive = false,
  isFlush = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  const tone = isDestructive ? 'danger' : 'accent';
  const titleColor = isDestructive ? 'danger' : 'text';
  const style = [styles.row, isFlush ? styles.flush : null];
  const valueText = value ? (
    <Text variant="footnote" color="textSecondary" style={isLargeText ? null : styles.value}>
      {value}
    </Text>
  ) : (
    figure
  );

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={disabled ? 'neutral' : tone} /> : leading}
      <Stack fill>
        <Text variant="bodyStrong" color={disabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText ? valueText : null}
      </Stack>
      {isLargeText ? null : valueText}
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    // Not dimmed when disabled: the subtitle often says why.
    opacity: 1,
  },
  flush: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  value: { maxWidth: '60%', textAlign: 'right' },
});
