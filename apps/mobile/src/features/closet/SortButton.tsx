import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { ActionSheet, createOptions, IconButton, useSheet } from '../../components';
import type { SortOrder } from './piece-list';

const SORT_LABELS: Record<SortOrder, string> = {
  recent: 'Recently added',
  value: 'Highest value',
  gain: 'Highest gain in percent',
  name: 'Name',
};

interface SortButtonProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ sortOrder, onChange }: SortButtonProps): ReactElement {
  const sheet = useSheet();
  const actions = createOptions(SORT_LABELS).map(({ value, label }) => ({
    label,
    isSelected: value === sortOrder,
    onPress: () => onChange(value),
  }));
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`Sort: ${SORT_LABELS[sortOrder]}`}
        onPress={sheet.open}
      />
      <ActionSheet sheet={sheet} title="Sort by" actions={actions} />
    </>
  );
}
