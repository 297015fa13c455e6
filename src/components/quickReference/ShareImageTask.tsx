import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { BRAND_COLORS } from '@/styles/tokens';

import { ShareCard } from './ShareCard';

const IMAGE_SIZE = { width: 1080, height: 1440 };

/** Once mounted, renders the card off-screen, captures it, opens the share sheet and finishes. */
export function ShareImageTask({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { capture, imageSharing } = useServices();
  const showSnackbar = useShowSnackbar();
  const cardRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const shareCard = useEffectEvent(async (card: View) => {
    try {
      await imageSharing.shareImage(await capture.captureImage(card, IMAGE_SIZE));
    } catch {
      showSnackbar({ text: t('quickReference.imageError'), isError: true });
    }
    onFinish();
  });

  useEffect(() => {
    const card = cardRef.current;
    if (!isLaidOut || !card) return;
    // `onLayout` can fire before the native views are mounted, so the capture waits one frame.
    const frameId = requestAnimationFrame(() => void shareCard(card));
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut]);

  // One layout pixel per image pixel: iOS can return a blank image for an oversized view.
  const width = IMAGE_SIZE.width / PixelRatio.get();
  const height = IMAGE_SIZE.height / PixelRatio.get();

  return (
    <View
      ref={cardRef}
      testID="share-card"
      aria-hidden
      collapsable={false}
      onLayout={() => setIsLaidOut(true)}
      style={[styles.card, { width, height, left: -2 * width }]}
    >
      <ShareCard width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, backgroundColor: BRAND_COLORS.ivory },
});
