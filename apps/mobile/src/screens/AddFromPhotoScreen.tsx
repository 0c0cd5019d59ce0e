import { useIsFocused } from '@react-navigation/native';
import type { Candidate } from '@worthrobe/contract';
import { useState, type ReactElement } from 'react';
import { Button, Screen, SkeletonRows, useDiscardGuard } from '../components';
import { IdentificationResult } from '../features/identification/IdentificationResult';
import { IdentificationStatus } from '../features/identification/IdentificationStatus';
import { PhotoIntroduction } from '../features/identification/PhotoIntroduction';
import { SaveForLaterButton } from '../features/identification/SaveForLaterButton';
import { useIdentification } from '../features/identification/use-identification';
import { useOpenPieceForm } from '../features/identification/use-open-piece-form';
import { PhotoSourceButtons } from '../features/photos/PhotoSourceButtons';
import { PhotoSlots } from '../features/photos/PhotoStrip';
import { usePhotoEditor } from '../features/photos/use-photo-editor';
import { useOutboxEntries } from '../sync';

export function AddFromPhotoScreen(): ReactElement {
  const [photoKeys, setPhotoKeys] = useState<string[]>([]);
  const editor = usePhotoEditor({ photoKeys, onChange: setPhotoKeys });
  const state = useIdentification(photoKeys);
  const result = state.phase === 'complete' ? state.result : undefined;
  const openPieceForm = useOpenPieceForm({ photoKeys, recognized: result?.recognized });
  // Saving the Piece form also removes this screen, which is then not focused.
  const guard = useDiscardGuard(useIsFocused() && photoKeys.length > 0, () =>
    editor.removePhotos(photoKeys),
  );

  const [pressedCandidate, setPressedCandidate] = useState<Candidate>();
  const candidates = result?.candidates ?? [];
  // A resemblance alone is never selected for the user.
  const selectedCandidate =
    candidates.find((candidate) => candidate === pressedCandidate) ??
    candidates.find(({ reason }) => reason !== 'looks_similar');

  const unsentKeys = useOutboxEntries()
    .filter(({ status, change }) => status === 'pending' && photoKeys.includes(change.targetId))
    .map(({ change }) => change.targetId);

  function renderPrimaryAction(): ReactElement | null {
    if (state.phase === 'no_photos') {
      return editor.canAddPhoto ? <PhotoSourceButtons picker={editor.picker} /> : null;
    }
    if (['offline', 'failed', 'cancelled'].includes(state.phase)) {
      return <SaveForLaterButton photoKeys={photoKeys} onSaved={guard.allowLeaving} />;
    }
    return candidates.length > 0 ? (
      <Button
        label="Use this one"
        disabled={selectedCandidate === undefined}
        onPress={() => openPieceForm('identified', selectedCandidate)}
      />
    ) : null;
  }

  const footer = (
    <>
      {renderPrimaryAction()}
      <Button
        label="Enter details by hand"
        variant="secondary"
        onPress={() => openPieceForm('manual')}
      />
    </>
  );

  return (
    <Screen title="Add from photo" footer={footer}>
      {photoKeys.length > 0 ? <PhotoSlots editor={editor} /> : null}
      {editor.picker.element}
      {state.phase === 'no_photos' ? <PhotoIntroduction /> : null}
      <IdentificationStatus
        state={state}
        offlineMessage="Save the piece now, and it is identified when you're back online."
        onCancelUpload={() => editor.removePhotos(unsentKeys)}
      />
      {state.phase === 'analyzing' ? <SkeletonRows rowCount={2} /> : null}
      {result ? (
        <IdentificationResult
          result={result}
          editor={editor}
          selectedCandidate={selectedCandidate}
          onSelect={setPressedCandidate}
        />
      ) : null}
      {guard.element}
    </Screen>
  );
}
