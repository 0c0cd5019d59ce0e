import { LIMITS } from '@worthrobe/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { value, onChangeText } = inputProps;
  return (
    <Input
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.maxSearchLength}
      returnKeyType="search"
      boxStyle={styles.box}
      leading={<Icon icon={Search} size={18} color="textSecondary" />}
      trailing={
        value === '' ? null : (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: MIN_TOUCH_SIZE } });
