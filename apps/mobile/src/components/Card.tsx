import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, RADII, SPACING } from '../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.section, style]} {...viewProps} />;
}

/** A card with a divider between its children, which supply their own padding. */
export function DividedCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 ? <Divider /> : null}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A padded child of a DividedCard. */
export function CardSection({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().section, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
