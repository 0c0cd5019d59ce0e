import { formatCount } from '@worthrobe/valuation';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { describeError } from '../../api';
import {
  Button,
  ButtonRow,
  InlineAlert,
  ListRow,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../components';
import {
  useApiMutation,
  useClosets,
  useIsOnline,
  usePieces,
  useShowToast,
  useSignOut,
  useUser,
} from '../../sync';
import { OfflineNotice } from '../sync-status/OfflineNotice';

/** Deleting a large account can take longer than an ordinary request. */
const DELETION_TIMEOUT_MS = 60_000;

function Consequences(): ReactElement {
  const { email, membership } = useUser();
  const closetCount = useClosets().length;
  const pieceCount = usePieces().length;
  return (
    <>
      <Text color="textSecondary">
        This deletes <Text>{email}</Text> and signs you out everywhere. It can't be undone.
      </Text>
      <Stack>
        <ListRow
          isFlush
          icon={Shirt}
          title={`You lose ${formatCount(closetCount, 'closet')} and ${formatCount(pieceCount, 'piece')}`}
          subtitle="With their photos, notes, sales and history"
        />
        {membership === 'member' ? (
          <ListRow
            isFlush
            icon={CreditCard}
            title="A subscription isn't cancelled"
            subtitle="If you pay through an app store, cancel it there"
          />
        ) : null}
        <ListRow
          isFlush
          icon={Compass}
          title="You disappear from Discover"
          subtitle="Copies that others saved lose your photos"
        />
        <ListRow
          isFlush
          icon={Bookmark}
          title="Approved listings stay as evidence"
          subtitle="With no link to you"
        />
      </Stack>
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const sheet = useSheet();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const deletion = useApiMutation('deleteAccount', {
    timeoutMs: DELETION_TIMEOUT_MS,
    onSuccess: async () => {
      sheet.close();
      await signOut();
      showToast({ message: 'Your account was deleted.' });
    },
  });

  function openSheet(): void {
    if (deletion.isError) deletion.reset();
    sheet.open();
  }

  const footer = (
    <>
      <OfflineNotice message="Reconnect to delete your account." />
      {deletion.error && isOnline ? (
        <InlineAlert tone="danger" message={describeError(deletion.error)} />
      ) : null}
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          disabled={deletion.isPending}
          onPress={sheet.close}
        />
        <Button
          label="Delete permanently"
          variant="danger"
          disabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({})}
        />
      </ButtonRow>
    </>
  );
  return (
    <>
      <ListRow
        title="Delete account"
        icon={Trash}
        isDestructive
        trailing={null}
        onPress={openSheet}
      />
      <Sheet sheet={sheet} title="Delete your account?" footer={footer}>
        <Consequences />
      </Sheet>
    </>
  );
}
