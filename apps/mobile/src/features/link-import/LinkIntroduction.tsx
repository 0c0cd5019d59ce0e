import Copy from 'lucide-react-native/icons/copy';
import ScanText from 'lucide-react-native/icons/scan-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { DividedCard, ListRow, Section } from '../../components';

export function LinkIntroduction(): ReactElement {
  return (
    <Section title="How it works" variant="caption">
      <DividedCard>
        <ListRow
          icon={Copy}
          title="Copy the product's link"
          subtitle="From a shop, marketplace or auction"
        />
        <ListRow
          icon={ScanText}
          title="We fill in the details"
          subtitle="Name, brand, photo and style code"
        />
        <ListRow
          icon={Tag}
          title="The page becomes a source"
          subtitle="Its price is your first evidence"
        />
      </DividedCard>
    </Section>
  );
}
