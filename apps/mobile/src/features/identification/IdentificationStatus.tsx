import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../../api';
import {
  Button,
  Card,
  InlineAlert,
  ProgressBar,
  Row,
  SplitRow,
  Stack,
  Text,
} from '../../components';
import { useTheme } from '../../theme';
import type { IdentificationState } from './use-identification';

interface ProgressCardProps {
  title: string;
  detail: string;
  progress: number;
  onCancel?: () => void;
}

function ProgressCard({ title, detail, progress, onCancel }: ProgressCardProps): ReactElement {
  const { colors } = useTheme();
  const status = (
    <Row gap="md">
      <ActivityIndicator color={colors.accentText} />
      <Stack fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
  return (
    <Card>
      <SplitRow start={status} align="center">
        {onCancel ? (
          <Button label="Cancel" variant="outline" size="small" onPress={onCancel} />
        ) : null}
      </SplitRow>
      <ProgressBar progress={progress} label={title} />
    </Card>
  );
}

function RetryButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Try again" variant="outline" size="small" onPress={onPress} />;
}

interface IdentificationStatusProps {
  state: IdentificationState;
  offlineMessage: string;
  onCancelUpload?: () => void;
}

/** Every phase before the result. */
export function IdentificationStatus(props: IdentificationStatusProps): ReactElement | null {
  const { state, offlineMessage, onCancelUpload } = props;
  switch (state.phase) {
    case 'offline':
      return (
        <InlineAlert icon={WifiOff} title={NEEDS_CONNECTION_MESSAGE} message={offlineMessage} />
      );
    case 'uploading':
      return (
        <ProgressCard
          title="Uploading"
          detail={`${Math.round(state.progress * 100)}% sent`}
          progress={state.progress}
          onCancel={onCancelUpload}
        />
      );
    case 'analyzing':
      return (
        <ProgressCard
          title="Identifying"
          detail="Reading text and barcodes"
          progress={state.progress}
          onCancel={state.cancel}
        />
      );
    case 'cancelled':
      return (
        <InlineAlert title="Identification stopped" message="Your photos are kept.">
          <RetryButton onPress={state.retry} />
        </InlineAlert>
      );
    case 'failed':
      return (
        <InlineAlert
          tone="danger"
          title="Couldn't identify it"
          message={describeError(state.error)}
        >
          <RetryButton onPress={state.retry} />
        </InlineAlert>
      );
    default:
      return null;
  }
}
