import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';

export interface SwitchFieldProps extends Pick<ListRowProps, 'icon' | 'disabled' | 'isFlush'> {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that toggles as a whole. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  ...rowProps
}: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={rowProps.disabled}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={colors.onAccent}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
