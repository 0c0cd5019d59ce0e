import type { ReactElement } from 'react';
import { Gradient } from '../../../components';
import { useTheme } from '../../../theme';
import { getIllustrationColors, type IllustrationSubject } from './illustration-colors';

/** Fills its parent with the gradient that matches the piece's drawing. */
export function IllustrationBackdrop({ piece }: { piece: IllustrationSubject }): ReactElement {
  const { colorScheme } = useTheme();
  const colors = getIllustrationColors(piece).backdrop[colorScheme];
  return <Gradient isDiagonal stops={colors.map((color) => ({ color }))} />;
}
