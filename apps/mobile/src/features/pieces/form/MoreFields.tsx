import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, FieldRow, FormTextField, SectionHeader, Stack } from '../../../components';
import type { PieceForm } from './piece-form-schema';

const FIELD_NAMES = ['model', 'colorway', 'barcode', 'serialNumber', 'sourceUrl'] as const;

/** Collapsed until it is opened, starts with a value, or holds an error. */
export function MoreFields({ form }: { form: PieceForm }): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const [isOpen, setIsOpen] = useState(() => form.getValues(FIELD_NAMES).some(Boolean));

  if (!isOpen && FIELD_NAMES.every((name) => errors[name] === undefined)) {
    return (
      <Button
        label="Model, serial number, link"
        icon={Plus}
        variant="outline"
        onPress={() => setIsOpen(true)}
      />
    );
  }

  const focusNext = (name: (typeof FIELD_NAMES)[number]) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <Stack gap="lg">
      <SectionHeader title="More details" />
      <FieldRow>
        <FormTextField
          control={control}
          name="model"
          label="Model"
          autoCorrect={false}
          {...focusNext('colorway')}
        />
        <FormTextField
          control={control}
          name="colorway"
          label="Colorway"
          {...focusNext('barcode')}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="barcode"
          label="Barcode"
          inputMode="numeric"
          {...focusNext('serialNumber')}
        />
        <FormTextField
          control={control}
          name="serialNumber"
          label="Serial number"
          hint="Only you see it"
          autoCapitalize="characters"
          autoCorrect={false}
          {...focusNext('sourceUrl')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="sourceUrl"
        label="Product link"
        hint="Its price counts as evidence for this piece."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Stack>
  );
}
