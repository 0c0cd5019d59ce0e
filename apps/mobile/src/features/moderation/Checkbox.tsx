import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={20}
        color={isChecked ? 'accentText' : 'textSecondary'}
      />
      <Text variant="footnoteStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
