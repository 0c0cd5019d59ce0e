import { useNavigation } from '@react-navigation/native';
import type { Candidate, Identification } from '@worthrobe/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Badge, Button, Row, Section, Stack, Text, useAnnouncement } from '../../components';
import type { PhotoEditor } from '../photos/use-photo-editor';
import { AddLabelPhotoRow } from './AddLabelPhotoRow';
import { CandidateCard, getCandidatesHeading } from './CandidateCard';
import { CategoryGrid } from './CategoryGrid';
import type { Recognized } from './piece-prefill';

function ResultHeading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <Stack gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {message}
      </Text>
    </Stack>
  );
}

function RecognizedDetails({ recognized }: { recognized: Recognized }): ReactElement | null {
  const details = [
    ['Brand', recognized.brand],
    ['Style code', recognized.styleCode],
    ['Barcode', recognized.barcode],
    ['Size', recognized.size],
  ].filter(([, value]) => value);
  return details.length > 0 ? (
    <Row gap="sm" wrap>
      {details.map(([label, value]) => (
        <Badge key={label} label={`${label} ${value}`} tone="accent" />
      ))}
    </Row>
  ) : null;
}

interface IdentificationResultProps {
  result: Identification;
  editor: PhotoEditor;
  selectedCandidate: Candidate | undefined;
  onSelect: (candidate: Candidate) => void;
}

export function IdentificationResult(props: IdentificationResultProps): ReactElement {
  const { result, editor, selectedCandidate, onSelect } = props;
  const { candidates, recognized } = result;
  const navigation = useNavigation();
  const context = { photoKeys: [...editor.photoKeys], recognized };
  const searchButton = (
    <Button
      label="Search the catalog"
      icon={Search}
      variant="outline"
      onPress={() => navigation.navigate('CatalogSearch', { context })}
    />
  );

  if (candidates.length === 0) {
    return (
      <>
        <ResultHeading
          title="No match yet"
          message="A label with a style code or a barcode works best."
        />
        <RecognizedDetails recognized={recognized} />
        <AddLabelPhotoRow editor={editor} />
        <Section title="Or find it in the catalog" variant="caption">
          <CategoryGrid
            onSelect={(category) => navigation.navigate('CatalogSearch', { context, category })}
          />
          {searchButton}
        </Section>
      </>
    );
  }

  const hasExactIdentifier = candidates.some(({ reason }) =>
    ['barcode', 'style_code'].includes(reason),
  );
  return (
    <>
      <ResultHeading
        title={getCandidatesHeading(candidates)}
        message="You can change every detail on the next screen."
      />
      <Stack role="radiogroup" gap="sm">
        {candidates.map((candidate, index) => (
          <CandidateCard
            key={index}
            candidate={candidate}
            isSelected={candidate === selectedCandidate}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </Stack>
      <Text variant="footnote" color="textSecondary">
        Identification is not authentication.
      </Text>
      {hasExactIdentifier ? null : <AddLabelPhotoRow editor={editor} />}
      {searchButton}
    </>
  );
}
