import { LIMITS } from '@worthrobe/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { DividedCard, ListRow } from '../../components';

export function MembershipBenefits(): ReactElement {
  return (
    <DividedCard>
      <ListRow
        icon={Layers}
        title={`Up to ${LIMITS.maxClosetCount.member} closets`}
        subtitle="Each with its own totals and privacy"
      />
      <ListRow
        icon={FileSpreadsheet}
        title="Bulk import"
        subtitle="From the spreadsheet you already keep"
      />
      <ListRow
        icon={FileText}
        title="Export and insurance report"
        subtitle="A CSV, or a PDF with the evidence"
      />
      <ListRow
        icon={Palette}
        title="All 8 card styles"
        subtitle="And your own photo as the background"
      />
    </DividedCard>
  );
}
