import { useNavigation } from '@react-navigation/native';
import type { ReportedCloset } from '@worthrobe/contract';
import { formatCount } from '@worthrobe/valuation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { describeError, hasErrorCode } from '../../api';
import {
  Button,
  ButtonRow,
  CardSection,
  DividedCard,
  ListRow,
  ReasonSheet,
  Row,
  Stack,
  Text,
  useSheet,
} from '../../components';
import { useApiMutation, useShowToast } from '../../sync';
import { formatAge } from '../discover/public-piece-text';
import { REPORT_REASONS } from '../discover/report-reasons';

interface ReportedClosetCardProps {
  closet: ReportedCloset;
  /** The closet no longer belongs in this list. */
  onDecided: () => void;
}

function describeState({ hiddenReason, isVisible, openReportCount }: ReportedCloset): string {
  if (hiddenReason !== null) return `Hidden: ${hiddenReason}`;
  const reportCount = formatCount(openReportCount, 'report');
  return isVisible ? reportCount : `${reportCount} · now private`;
}

export function ReportedClosetCard({ closet, onDecided }: ReportedClosetCardProps): ReactElement {
  const { closetId, ownerDisplayName, hiddenReason, reports } = closet;
  const params = { closetId };
  const navigation = useNavigation();
  const showToast = useShowToast();
  const hideSheet = useSheet();

  function finishDecision(message: string, tone: 'success' | 'error'): void {
    hideSheet.close();
    showToast({ message, tone });
    onDecided();
  }
  const reportError = (error: Error): void => finishDecision(describeError(error), 'error');

  const hide = useApiMutation('hideCloset', {
    onSuccess: () => finishDecision('The closet is hidden.', 'success'),
    // After any other failure the sheet stays open with its text.
    onError: (error) => hasErrorCode(error, 'already_decided', 'not_found') && reportError(error),
  });
  const unhide = useApiMutation('unhideCloset', {
    onSuccess: () => finishDecision('The closet is no longer hidden.', 'success'),
    onError: reportError,
  });
  const dismiss = useApiMutation('dismissReports', {
    onSuccess: () => finishDecision('Dismissed.', 'success'),
    onError: reportError,
  });

  return (
    <>
      <DividedCard>
        <ListRow
          title={ownerDisplayName}
          subtitle={describeState(closet)}
          icon={hiddenReason === null ? Flag : EyeOff}
          onPress={closet.isVisible ? () => navigation.navigate('PublicCloset', params) : undefined}
        />
        {reports.length > 0 ? (
          <CardSection>
            {reports.map((report) => (
              <Row key={report.id} gap="md" align="baseline">
                <Stack fill>
                  <Text>{report.reason}</Text>
                </Stack>
                <Text variant="mono" color="textSecondary">
                  {formatAge(report.createdAt, new Date())}
                </Text>
              </Row>
            ))}
          </CardSection>
        ) : null}
        <CardSection>
          <ButtonRow>
            {reports.length > 0 ? (
              <Button
                label="Dismiss"
                accessibilityLabel={`Dismiss the reports on ${ownerDisplayName}`}
                variant="secondary"
                isLoading={dismiss.isPending}
                onPress={() => dismiss.mutate({ params })}
              />
            ) : null}
            {hiddenReason === null ? (
              <Button
                label="Hide closet"
                accessibilityLabel={`Hide closet of ${ownerDisplayName}`}
                variant="danger"
                onPress={hideSheet.open}
              />
            ) : (
              <Button
                label="Unhide"
                accessibilityLabel={`Unhide closet of ${ownerDisplayName}`}
                variant="secondary"
                isLoading={unhide.isPending}
                onPress={() => unhide.mutate({ params })}
              />
            )}
          </ButtonRow>
        </CardSection>
      </DividedCard>
      <ReasonSheet
        sheet={hideSheet}
        title="Why hide it?"
        commonReasons={REPORT_REASONS}
        hint={`${ownerDisplayName} sees this.`}
        confirmLabel="Hide closet"
        isPending={hide.isPending}
        errorMessage={hide.error ? describeError(hide.error) : undefined}
        onConfirm={(reason) => hide.mutate({ params, body: { reason } })}
      />
    </>
  );
}
