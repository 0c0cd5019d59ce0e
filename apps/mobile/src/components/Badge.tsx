import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  isDashed?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isDashed }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, border } = TONE_COLORS[tone];
  const appearance = isDashed
    ? [styles.dashed, { borderColor: colors[text] }]
    : { borderColor: colors[border], backgroundColor: colors[background] };
  return (
    <View style={[styles.badge, appearance]}>
      {icon ? <Icon icon={icon} size={12} color={text} /> : null}
      <Text variant="small" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
