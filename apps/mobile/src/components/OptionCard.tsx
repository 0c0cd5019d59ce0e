import type { ReactElement } from 'react';
import { createStyles, RADII, SPACING } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends TouchableProps {
  /** Set when the card is one option of a single choice; without it the card is a button. */
  isSelected?: boolean;
}

export function OptionCard({
  isSelected,
  style,
  ...touchableProps
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.card, isSelected ? styles.selected : null, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
