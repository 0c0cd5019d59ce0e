import { useApiQuery } from '../../sync';

interface OperatorLinks {
  supportEmail: string | null;
  /** The terms and the privacy policy. */
  legalLinks: { label: string; url: string }[];
}

/** The server's operator may leave any of these unset. */
export function useOperatorLinks(): OperatorLinks {
  const { data: serverInfo } = useApiQuery('getServerInfo', {}, { isPersisted: true });
  return {
    supportEmail: serverInfo?.supportEmail ?? null,
    legalLinks: [
      { label: 'Terms', url: serverInfo?.termsUrl },
      { label: 'Privacy policy', url: serverInfo?.privacyUrl },
    ].flatMap(({ label, url }) => (url ? { label, url } : [])),
  };
}
