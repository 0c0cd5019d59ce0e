import type { ReactElement } from 'react';
import { Button, InlineAlert } from '../../components';
import { useOpenLink } from '../evidence/use-open-link';
import { useOperatorLinks } from '../help/use-operator-links';

/** Replaces the plans in a build that has no billing service. */
export function NoBillingNotice(): ReactElement {
  const openLink = useOpenLink();
  const { supportEmail } = useOperatorLinks();
  return (
    <InlineAlert
      title="Purchases are not available"
      message="This version of the app can't sell memberships. Whoever runs your server can give you one."
    >
      {supportEmail === null ? null : (
        <Button
          label="Contact support"
          variant="outline"
          size="small"
          onPress={() => openLink(`mailto:${supportEmail}`)}
        />
      )}
    </InlineAlert>
  );
}
