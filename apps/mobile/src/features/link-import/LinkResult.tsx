import type { LinkErrorCode, UrlSuggestion } from '@worthrobe/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { describeError, isConnectionError } from '../../api';
import {
  Button,
  DividedCard,
  FactRow,
  InlineAlert,
  Section,
  Text,
  useAnnouncement,
} from '../../components';
import { OfflineNotice } from '../sync-status/OfflineNotice';
import { LINK_ERROR_REASONS } from './link-error-reasons';
import { getDisplayHost } from './link-text';
import { LinkIntroduction } from './LinkIntroduction';
import { ListingPreview, ListingPreviewSkeleton, ProductHeading } from './ListingPreview';
import type { LinkImportState } from './use-link-import';

const FAILURE_TITLE = "Couldn't read that page";
const KEPT_LINK_MESSAGE = 'Enter the details by hand, and we keep the link as a source.';
const RETRYABLE_ERROR_CODES: readonly LinkErrorCode[] = ['link_timeout', 'link_unreachable'];

const ANNOUNCEMENTS: Partial<Record<LinkImportState['status'], string>> = {
  extracted: 'Found the product',
  failed: FAILURE_TITLE,
};

function SuggestedProduct({ suggestion }: { suggestion: UrlSuggestion }): ReactElement | null {
  const { name, brand, category, styleCode } = suggestion;
  if (name === null) return null;
  return (
    <Section title="Suggested from the link" variant="caption">
      <DividedCard>
        <ProductHeading name={name} brand={brand} category={category} />
        {styleCode === null ? null : <FactRow label="Style code" value={styleCode} />}
      </DividedCard>
    </Section>
  );
}

interface LinkResultProps {
  state: LinkImportState;
  onRetry: () => void;
}

export function LinkResult({ state, onRetry }: LinkResultProps): ReactElement {
  useAnnouncement(ANNOUNCEMENTS[state.status]);
  const retryButton = <Button label="Try again" variant="outline" size="small" onPress={onRetry} />;

  switch (state.status) {
    case 'editing':
      return (
        <>
          <OfflineNotice message="Reconnect to read a link, or enter the piece by hand." />
          <LinkIntroduction />
        </>
      );
    case 'loading':
      return (
        <Section title={`Reading ${getDisplayHost(state.url)}…`} variant="caption">
          <ListingPreviewSkeleton />
        </Section>
      );
    case 'extracted':
      return (
        <Section title={`Found on ${getDisplayHost(state.url)}`} variant="caption">
          <ListingPreview listing={state.listing} photoKey={state.photoKey} />
          <Text variant="footnote" color="textSecondary">
            You can change every detail on the next screen, and enter what you paid.
          </Text>
        </Section>
      );
    case 'failed':
      return (
        <>
          <InlineAlert
            tone="warning"
            title={FAILURE_TITLE}
            message={`${LINK_ERROR_REASONS[state.errorCode]} ${KEPT_LINK_MESSAGE}`}
          >
            {RETRYABLE_ERROR_CODES.includes(state.errorCode) ? retryButton : null}
          </InlineAlert>
          <SuggestedProduct suggestion={state.suggestion} />
        </>
      );
    case 'error':
      return (
        <InlineAlert
          tone="danger"
          icon={isConnectionError(state.error) ? WifiOff : undefined}
          title={describeError(state.error)}
          message={KEPT_LINK_MESSAGE}
        >
          {retryButton}
        </InlineAlert>
      );
  }
}
