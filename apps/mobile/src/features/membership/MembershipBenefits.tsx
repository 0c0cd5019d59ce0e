import { useNavigation } from '@react-navigation/native';
import { cardStyleSchema, LIMITS } from '@worthrobe/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { DividedCard, ListRow } from '../../components';
import { useUser } from '../../sync';

/** For a member, each row opens its feature. */
export function MembershipBenefits(): ReactElement {
  const { navigate } = useNavigation();
  const isMember = useUser().membership === 'member';
  const benefits = [
    {
      icon: Layers,
      title: `Up to ${LIMITS.maxClosetCount.member} closets`,
      subtitle: 'Each with its own totals',
      openFeature: () => navigate('ClosetForm', {}),
    },
    {
      icon: FileSpreadsheet,
      title: 'Bulk import',
      subtitle: 'From your spreadsheet',
      openFeature: () => navigate('BulkImport'),
    },
    {
      icon: FileText,
      title: 'Export',
      subtitle: 'CSV or insurance report',
      openFeature: () => navigate('Export'),
    },
    {
      icon: Palette,
      title: `All ${cardStyleSchema.options.length} card styles`,
      subtitle: 'And photo backgrounds',
      openFeature: () => navigate('ShareCard', {}),
    },
  ];
  return (
    <DividedCard>
      {benefits.map(({ openFeature, ...rowProps }) => (
        <ListRow key={rowProps.title} {...rowProps} onPress={isMember ? openFeature : undefined} />
      ))}
    </DividedCard>
  );
}
