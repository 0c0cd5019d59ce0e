import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, createStyles, RADII, SPACING } from '../../theme';
import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  useAnnouncement(error);
  return error ? (
    <Text role="alert" variant="footnote" color="danger">
      {error}
    </Text>
  ) : null;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().field}>
      <Text variant="footnoteStrong">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldBox({ children, isFocused, isInvalid, style }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused ? styles.focused : null,
        isInvalid ? styles.invalid : null,
        style,
      ]}
    >
      {children}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  valueLabel: string | null;
  placeholder: string;
  icon: IconComponent;
  onPress: () => void;
}

/** Shows a field's value inside a FieldBox, and opens its picker. */
export function FieldButton({
  label,
  valueLabel,
  placeholder,
  icon,
  onPress,
}: FieldButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${valueLabel ?? placeholder}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text color={valueLabel === null ? 'textSecondary' : 'text'} style={styles.value}>
        {valueLabel ?? placeholder}
      </Text>
      <Icon icon={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

export const FIELD_PADDING = 14;

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: FIELD_PADDING,
  },
  value: { flex: 1 },
}));
