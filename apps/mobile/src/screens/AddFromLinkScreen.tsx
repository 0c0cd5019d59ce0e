import type { ReactElement } from 'react';
import { Screen } from '../components';
import { LinkActions } from '../features/link-import/LinkActions';
import { LinkResult } from '../features/link-import/LinkResult';
import { UrlField } from '../features/link-import/UrlField';
import { useLinkImport } from '../features/link-import/use-link-import';

export function AddFromLinkScreen(): ReactElement {
  const { state, urlText, urlError, changeUrlText, readLink, retryReading, cancelReading } =
    useLinkImport();
  return (
    <Screen
      title="Add from link"
      footer={<LinkActions state={state} onRead={readLink} onCancel={cancelReading} />}
    >
      <UrlField
        label="Product link"
        value={urlText}
        error={urlError}
        onChangeText={changeUrlText}
        onPasted={readLink}
        onSubmitEditing={readLink}
      />
      <LinkResult state={state} onRetry={retryReading} />
    </Screen>
  );
}
