import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Piece, PieceChanges, PieceFields } from '@worthrobe/contract';
import { toLocalCalendarDate } from '@worthrobe/valuation';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button, Row, Screen, useDiscardGuard } from '../../../components';
import { useDevice } from '../../../device';
import { useWrites } from '../../../sync';
import { useBreakpoints } from '../../../theme';
import { ReadOnlyNotice } from '../../closet/ReadOnlyNotice';
import { useIsClosetWritable } from '../../closet/use-is-closet-writable';
import { getChangedFields, getPieceFields } from '../piece-fields';
import { useSaveChange } from '../use-save-change';
import {
  createPieceFormSchema,
  createPieceFormValues,
  type PieceFormValues,
} from './piece-form-schema';
import { PieceFormFields } from './PieceFormFields';
import type { ListedPrice } from './PurchaseFields';

export interface PieceEditorProps {
  closetId: string;
  /** The piece to edit; without it the form creates one. */
  piece?: Piece;
  prefill?: PieceChanges;
  listedPrice?: ListedPrice;
  /** The piece whose rejected change this form replaces once it is saved. */
  rejectedPieceId?: string;
}

export function PieceEditor({
  closetId,
  piece,
  prefill,
  listedPrice,
  rejectedPieceId,
}: PieceEditorProps): ReactElement {
  const navigation = useNavigation();
  const { generateUuid } = useDevice();
  const writes = useWrites();
  const saveChange = useSaveChange();
  const scrollRef = useRef<ScrollView>(null);

  // Fixed when the form opens: a sync meanwhile must neither replace input nor count as an edit.
  const [savedFields] = useState(() => piece && getPieceFields(piece));
  const [defaultValues] = useState(() =>
    createPieceFormValues({ closetId, ...savedFields, ...prefill }),
  );
  const isWritable = useIsClosetWritable(defaultValues.closetId);

  const dateLimits = {
    today: toLocalCalendarDate(new Date()),
    saleDate: piece?.sale?.saleDate ?? null,
  };
  const form = useForm({ resolver: zodResolver(createPieceFormSchema(dateLimits)), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const guard = useDiscardGuard(isDirty, () => {
    form
      .getValues('photoKeys')
      .filter((photoKey) => !defaultValues.photoKeys.includes(photoKey))
      .forEach((photoKey) => void writes.discardPhoto(photoKey));
  });

  /** Removes the screens that led here, so that Back returns to the closet. */
  function showAboveTabs(route: { name: 'PieceDetail' | 'PieceForm'; params: object }): void {
    guard.allowLeaving();
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, routes: [...state.routes.slice(0, 1), route], index: 1 }),
    );
  }

  async function discardRejectedChange(): Promise<void> {
    if (rejectedPieceId) await saveChange(writes.discardRejectedFields(rejectedPieceId));
  }

  async function createPiece(fields: PieceFields): Promise<void> {
    const pieceId = generateUuid();
    if (await saveChange(writes.createPiece({ ...fields, id: pieceId }))) {
      await discardRejectedChange();
      showAboveTabs({ name: 'PieceDetail', params: { pieceId } });
    }
  }

  async function createPieceAndContinue(fields: PieceFields): Promise<void> {
    if (await saveChange(writes.createPiece(fields), { message: `Saved ${fields.name}.` })) {
      await discardRejectedChange();
      const { list, category, currency } = fields;
      const nextPrefill = { closetId: fields.closetId, list, category, currency };
      showAboveTabs({ name: 'PieceForm', params: { prefill: nextPrefill } });
    }
  }

  async function savePiece(fields: PieceFields): Promise<void> {
    if (!piece || !savedFields) return createPiece(fields);
    const changes = getChangedFields(savedFields, fields);
    if (fields.status === 'pending_identification' && 'name' in changes) changes.status = 'manual';
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await saveChange(writes.updatePiece(piece.id, changes)))) return;
    await discardRejectedChange();
    guard.allowLeaving();
    navigation.goBack();
  }

  /** A text field with an error takes the focus, which scrolls to it; a picker cannot. */
  function revealErrors(errors: FieldErrors<PieceFormValues>): void {
    if (errors.category || errors.condition) scrollRef.current?.scrollTo({ y: 0 });
  }

  // With large text, two pinned buttons would leave no room for the fields above the keyboard.
  const { isLargeText } = useBreakpoints();
  const addAnotherButton = piece ? null : (
    <Button
      style={styles.button}
      label="Save and add another"
      variant="secondary"
      disabled={!isWritable || isSubmitting}
      onPress={form.handleSubmit(createPieceAndContinue, revealErrors)}
    />
  );
  const footer = (
    <Row gap="md" wrap>
      {isLargeText ? null : addAnotherButton}
      <Button
        style={styles.saveButton}
        label="Save"
        disabled={!isWritable}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(savePiece, revealErrors)}
      />
    </Row>
  );

  return (
    <Screen title={piece ? 'Edit piece' : 'New piece'} footer={footer} scrollRef={scrollRef}>
      <ReadOnlyNotice closetId={defaultValues.closetId} />
      <PieceFormFields form={form} piece={piece} listedPrice={listedPrice} />
      {isLargeText ? addAnotherButton : null}
      {guard.element}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
  saveButton: { flexGrow: 3 },
});
