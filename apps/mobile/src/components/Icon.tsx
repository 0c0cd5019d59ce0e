import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, RADII, TONE_COLORS, useTheme, type ColorName, type Tone } from '../theme';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={size * 0.48} color={text} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
}));
