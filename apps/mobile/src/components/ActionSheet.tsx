import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import type { SheetController } from './use-sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'isDestructive' | 'disabled'
> {
  label: string;
  /** Runs after the sheet is dismissed. */
  onPress: () => void;
  /** Set on every action of a sheet that offers a single choice. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  sheet: SheetController;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ sheet, title, actions }: ActionSheetProps): ReactElement {
  return (
    <Sheet sheet={sheet} title={title}>
      <Stack>
        {actions.map(({ label, onPress, isSelected, ...rowProps }, index) => (
          <ListRow
            key={index}
            isFlush
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            title={label}
            trailing={isSelected ? <Icon icon={Check} color="accentText" /> : null}
            onPress={() => sheet.closeThen(onPress)}
            {...rowProps}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
