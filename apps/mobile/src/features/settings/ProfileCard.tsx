import { zodResolver } from '@hookform/resolvers/zod';
import { userChangesSchema } from '@worthrobe/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  DividedCard,
  FormTextField,
  Icon,
  ListRow,
  Sheet,
  Text,
  useSheet,
} from '../../components';
import { useUser, useWrites } from '../../sync';
import { createStyles, RADII } from '../../theme';
import { useSaveChange } from '../pieces/use-save-change';

const profileFormSchema = userChangesSchema.pick({ displayName: true }).required();

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { displayName, email } = useUser();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const sheet = useSheet();
  const form = useForm({ resolver: zodResolver(profileFormSchema), values: { displayName } });

  const saveDisplayName = form.handleSubmit(async (changes) => {
    sheet.close();
    await saveChange(writes.updateUser(changes));
  });

  // Only Cancel drops the typed name: it is still there after an accidental tap outside the sheet.
  function cancelEdit(): void {
    sheet.closeThen(() => form.reset());
  }

  const avatar = (
    <View style={styles.avatar}>
      <Text variant="heading" color="accentText" maxFontSizeMultiplier={1.2}>
        {[...displayName][0]?.toUpperCase()}
      </Text>
    </View>
  );
  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={cancelEdit} />
      <Button label="Save" onPress={saveDisplayName} />
    </ButtonRow>
  );

  return (
    <>
      <DividedCard>
        <ListRow
          aria-label={`Edit display name, ${displayName}, ${email}`}
          leading={avatar}
          title={displayName}
          subtitle={email}
          trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
          onPress={sheet.open}
        />
      </DividedCard>
      <Sheet sheet={sheet} title="Your name" footer={footer}>
        <FormTextField
          control={form.control}
          name="displayName"
          label="Display name"
          hint="Shown with your public closets."
          autoFocus
          autoCapitalize="words"
          autoComplete="nickname"
          returnKeyType="done"
          onSubmitEditing={() => void saveDisplayName()}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
}));
