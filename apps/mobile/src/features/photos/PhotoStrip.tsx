import { LIMITS } from '@worthrobe/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable, useSheet } from '../../components';
import { usePhotoUploads } from '../../sync';
import { createStyles, RADII, SPACING, useBreakpoints } from '../../theme';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { describePhotoIndex } from './PhotoPager';
import { PhotoTile } from './PhotoTile';
import { UploadFailureAlert } from './UploadFailureAlert';
import { usePhotoEditor, type PhotoEditor, type PhotoEditorOptions } from './use-photo-editor';

const SLOT_INDEXES = Array.from({ length: LIMITS.maxPhotosPerPiece }, (_, index) => index);

/** For a screen that also opens the picker itself, and renders `editor.picker.element`. */
export function PhotoSlots({ editor }: { editor: PhotoEditor }): ReactElement {
  const { photoKeys } = editor;
  const styles = useStyles();
  const { isNarrow } = useBreakpoints();
  const sheet = useSheet();
  const [selectedKey, setSelectedKey] = useState('');
  const { failedPhotoKeys } = usePhotoUploads(photoKeys);

  function renderSlot(index: number): ReactElement | null {
    const photoKey = photoKeys[index];
    if (photoKey !== undefined) {
      return (
        <PhotoTile
          photoKey={photoKey}
          label={describePhotoIndex(index, photoKeys.length)}
          isCover={index === 0 && photoKeys.length > 1}
          hasFailed={failedPhotoKeys.includes(photoKey)}
          onPress={() => {
            setSelectedKey(photoKey);
            sheet.open();
          }}
        />
      );
    }
    return index === photoKeys.length ? (
      <Touchable
        aria-label="Add a photo"
        onPress={() => editor.picker.openPicker()}
        style={styles.add}
      >
        <Icon icon={ImagePlus} size={22} color="textSecondary" />
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
          {isNarrow ? 'Add' : 'Add photo'}
        </Text>
      </Touchable>
    ) : null;
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        {SLOT_INDEXES.map((index) => (
          <View key={photoKeys[index] ?? index} style={styles.slot}>
            {renderSlot(index)}
          </View>
        ))}
      </Row>
      {editor.canAddPhoto ? null : (
        <Text variant="footnote" color="textSecondary">
          {photoKeys.length} of {LIMITS.maxPhotosPerPiece} photos. Tap one to move or remove it.
        </Text>
      )}
      {failedPhotoKeys.map((photoKey) => (
        <UploadFailureAlert key={photoKey} editor={editor} photoKey={photoKey} />
      ))}
      <PhotoActionsSheet sheet={sheet} editor={editor} photoKey={selectedKey} />
    </Stack>
  );
}

/** Adds, removes and reorders a piece's photos. */
export function PhotoStrip(props: PhotoEditorOptions): ReactElement {
  const editor = usePhotoEditor(props);
  return (
    <Stack gap="sm">
      <PhotoSlots editor={editor} />
      {editor.picker.element}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { flex: 1, maxWidth: 112 },
  add: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: RADII.control,
  },
}));
