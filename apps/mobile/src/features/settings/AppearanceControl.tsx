import type { Appearance } from '@worthrobe/contract';
import type { ReactElement } from 'react';
import { createOptions, SegmentedControl } from '../../components';
import { useUser, useWrites } from '../../sync';
import { useSaveChange } from '../pieces/use-save-change';

const APPEARANCE_OPTIONS = createOptions<Appearance>({
  light: 'Light',
  dark: 'Dark',
  system: 'System',
});

export function AppearanceControl(): ReactElement {
  const writes = useWrites();
  const saveChange = useSaveChange();
  return (
    <SegmentedControl
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={useUser().appearance}
      onChange={(appearance) => void saveChange(writes.updateUser({ appearance }))}
    />
  );
}
