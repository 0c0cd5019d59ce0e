import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Section } from '../../components';
import { useApiQuery } from '../../sync';
import { useOpenLink } from '../evidence/use-open-link';

/** The contact address and legal pages that the server's operator has set, if any. */
export function OperatorLinks(): ReactElement | null {
  const openLink = useOpenLink();
  const { data: serverInfo } = useApiQuery('getServerInfo', {}, { isPersisted: true });
  const supportEmail = serverInfo?.supportEmail ?? undefined;
  const links = [
    {
      title: 'Contact support',
      subtitle: supportEmail,
      icon: Mail,
      url: supportEmail && `mailto:${supportEmail}`,
    },
    { title: 'Terms', icon: FileText, url: serverInfo?.termsUrl },
    { title: 'Privacy policy', icon: Shield, url: serverInfo?.privacyUrl },
  ].flatMap(({ url, ...rowProps }) => (url ? { url, rowProps } : []));
  if (links.length === 0) return null;

  return (
    <Section title="Contact and legal" variant="caption">
      <DividedCard>
        {links.map(({ url, rowProps }) => (
          <ListRow key={rowProps.title} role="link" onPress={() => openLink(url)} {...rowProps} />
        ))}
      </DividedCard>
    </Section>
  );
}
