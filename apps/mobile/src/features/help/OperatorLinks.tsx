import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Section } from '../../components';
import { useOpenLink } from '../evidence/use-open-link';
import { useOperatorLinks } from './use-operator-links';

export function OperatorLinks(): ReactElement | null {
  const openLink = useOpenLink();
  const { supportEmail, legalLinks } = useOperatorLinks();
  if (supportEmail === null && legalLinks.length === 0) return null;

  return (
    <Section title="Contact and legal" variant="caption">
      <DividedCard>
        {supportEmail === null ? null : (
          <ListRow
            role="link"
            title="Contact support"
            subtitle={supportEmail}
            icon={Mail}
            onPress={() => openLink(`mailto:${supportEmail}`)}
          />
        )}
        {legalLinks.map(({ label, url }) => (
          <ListRow
            key={label}
            role="link"
            title={label}
            icon={FileText}
            onPress={() => openLink(url)}
          />
        ))}
      </DividedCard>
    </Section>
  );
}
