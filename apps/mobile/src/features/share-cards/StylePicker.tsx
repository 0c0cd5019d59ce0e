import { cardStyleSchema, FREE_CARD_STYLES, type CardStyle } from '@worthrobe/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components';
import { CARD_STYLES } from './card-styles';

interface StylePickerProps {
  value: CardStyle;
  isMember: boolean;
  onSelect: (style: CardStyle) => void;
}

/** A locked style can be selected, so that it can be previewed. */
export function StylePicker({ value, isMember, onSelect }: StylePickerProps): ReactElement {
  return (
    <ChipRow>
      {cardStyleSchema.options.map((style) => {
        const { label } = CARD_STYLES[style];
        const isLocked = !isMember && !FREE_CARD_STYLES.includes(style);
        return (
          <Chip
            key={style}
            label={label}
            accessibilityLabel={isLocked ? `${label}, for members` : label}
            icon={isLocked ? Lock : undefined}
            isSelected={style === value}
            onPress={() => onSelect(style)}
          />
        );
      })}
    </ChipRow>
  );
}
