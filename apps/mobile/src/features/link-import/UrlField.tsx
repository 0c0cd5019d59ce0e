import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, IconButton, TextField } from '../../components';
import { useDevice } from '../../device';
import { useShowToast } from '../../sync';
import { findUrlInText } from './link-text';

interface UrlFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Called after the Paste button has filled the field. */
  onPasted?: () => void;
  onSubmitEditing?: () => void;
}

export function UrlField({
  value,
  onChangeText,
  onPasted,
  ...fieldProps
}: UrlFieldProps): ReactElement {
  const { clipboard } = useDevice();
  const showToast = useShowToast();

  async function pasteLink(): Promise<void> {
    const text = findUrlInText(await clipboard.getText().catch(() => ''));
    if (text === '') {
      showToast({ message: 'Nothing to paste. Copy a link first.' });
      return;
    }
    onChangeText(text);
    onPasted?.();
  }

  function handleChangeText(text: string): void {
    // Typing adds one character; more at once is the system's own paste.
    onChangeText(text.length > value.length + 1 ? findUrlInText(text) : text);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={handleChangeText}
      placeholder="https://"
      inputMode="url"
      textContentType="URL"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        value === '' ? (
          <Button
            label="Paste"
            variant="plain"
            size="small"
            icon={ClipboardPaste}
            onPress={() => void pasteLink()}
          />
        ) : (
          <IconButton
            label="Clear link"
            variant="plain"
            icon={X}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
