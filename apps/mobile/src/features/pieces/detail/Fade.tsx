import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Gradient } from '../../../components';
import { useTheme } from '../../../theme';

interface FadeProps {
  /** The opacity of the screen's background, from top to bottom. */
  opacities: number[];
  style: Pick<ViewStyle, 'top' | 'bottom' | 'height'>;
}

export function Fade({ opacities, style }: FadeProps): ReactElement {
  const { colors } = useTheme();
  const stops = opacities.map((opacity) => ({ color: colors.background, opacity }));
  return <Gradient stops={stops} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({ fade: { position: 'absolute', right: 0, left: 0 } });
