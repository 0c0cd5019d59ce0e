import { formatCount } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../components';
import { useRefreshAll } from './use-refresh-all';

/** Renders nothing unless a refresh is running. */
export function RefreshAllProgress({ closetId }: { closetId: string }): ReactElement | null {
  const { progress, cancelRefresh } = useRefreshAll(closetId);
  if (progress === null) return null;

  const { completedCount, totalCount } = progress;
  return (
    <Card>
      <Row gap="md">
        <Stack gap="sm" fill>
          <Text variant="footnoteStrong">
            Refreshed {completedCount} of {formatCount(totalCount, 'piece')}
          </Text>
          <ProgressBar progress={completedCount / Math.max(totalCount, 1)} label="Refreshing" />
        </Stack>
        <Button
          label="Stop"
          accessibilityLabel="Stop refreshing"
          variant="outline"
          size="small"
          onPress={cancelRefresh}
        />
      </Row>
    </Card>
  );
}
