import { useNavigation } from '@react-navigation/native';
import type { NewShareCard } from '@worthrobe/contract';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { hasErrorCode } from '../../api';
import { useDevice } from '../../device';
import { useApiMutation, useShowToast } from '../../sync';
import { CARD_PIXEL_SIZE } from './card-size';

/** A slow connection must not hold up a card that renders on the phone. */
const RECORD_TIMEOUT_MS = 3000;

interface CardSharing {
  captureRef: RefObject<View | null>;
  changeLoadingCount: (change: number) => void;
  isSharing: boolean;
  requestShare: () => void;
}

export function useCardSharing(card: NewShareCard): CardSharing {
  const navigation = useNavigation();
  const { viewCapture, shareSheet } = useDevice();
  const showToast = useShowToast();
  const recordCard = useApiMutation('createShareCard', { timeoutMs: RECORD_TIMEOUT_MS });
  const captureRef = useRef<View>(null);
  const [loadingCount, setLoadingCount] = useState(0);
  const [phase, setPhase] = useState<'idle' | 'awaiting_images' | 'sharing'>('idle');

  /** Only a refusal stops the share: offline, the phone's copy of the membership decides. */
  function isAllowedByServer(): Promise<boolean> {
    return recordCard.mutateAsync({ body: card }).then(
      () => true,
      (error: unknown) => !hasErrorCode(error, 'membership_required'),
    );
  }

  const shareCard = useEffectEvent(async () => {
    if (captureRef.current === null) return;
    setPhase('sharing');
    try {
      const uri = await viewCapture.capturePng(captureRef.current, CARD_PIXEL_SIZE);
      if (await isAllowedByServer()) {
        await shareSheet.shareFile({ uri, mimeType: 'image/png', fileName: 'worthrobe-card.png' });
      } else {
        navigation.navigate('Membership', { intent: 'card_style' });
      }
    } catch {
      showToast({ message: "Couldn't share the card. Try again.", tone: 'error' });
    }
    setPhase('idle');
  });

  useEffect(() => {
    if (phase === 'awaiting_images' && loadingCount === 0) void shareCard();
  }, [phase, loadingCount]);

  return {
    captureRef,
    changeLoadingCount: useCallback(
      (change: number) => setLoadingCount((count) => count + change),
      [],
    ),
    isSharing: phase !== 'idle',
    requestShare: () => setPhase('awaiting_images'),
  };
}
