import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import {
  createStyles,
  getMaxFontScale,
  MIN_TOUCH_SIZE,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';
import { FIELD_PADDING, FieldBox } from './Field';

export interface InputProps extends TextInputProps {
  /** The name that screen readers announce. */
  label: string;
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function Input({
  label,
  leading,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid} style={boxStyle}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          leading ? styles.afterLeading : null,
          inputProps.multiline ? styles.multiline : null,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldBox>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: iOS shifts a single-line input's text down with one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  leading: { paddingLeft: FIELD_PADDING },
  afterLeading: { paddingLeft: SPACING.sm },
  multiline: { minHeight: 96, paddingTop: FIELD_PADDING, textAlignVertical: 'top' },
}));
