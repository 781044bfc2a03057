import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import {
  FullScreenModal,
  Icon,
  IconButton,
  Pressable,
  PrivateImage,
  Screen,
  StackHeader,
  Text,
} from '@/shared/ui';

const ZOOM_SCALE = 2.5;

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: 8 } });

/** The image fills the width and scrolls, because a chat screenshot can be many screens long. */
function ImageViewer({ uri, onClose }: { uri: string; onClose: () => void }) {
  const { t } = useTranslation('orderSource');
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = useWindowDimensions().width * (isZoomed ? ZOOM_SCALE : 1);
  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );
  return (
    <FullScreenModal label={t('title.image')} onClose={onClose}>
      <Screen
        isFlush
        header={
          <StackHeader title={t('title.image')} backKind="close" onBack={onClose} actions={zoomButton} />
        }
      >
        <ScrollView horizontal scrollEnabled={isZoomed}>
          <PrivateImage
            source={{ uri }}
            accessibilityLabel={t('title.image')}
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </Screen>
    </FullScreenModal>
  );
}

export function OriginalImage({ uri }: { uri: string }) {
  const { t } = useTranslation('orderSource');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        aria-label={t('viewImage')}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3"
      >
        <PrivateImage source={{ uri }} accessibilityLabel={t('title.image')} style={styles.thumbnail} />
        <Text variant="callout" weight="semibold" color="accent" className="flex-1">
          {t('viewImage')}
        </Text>
        <Icon name="expand-outline" size={18} color="accent" />
      </Pressable>
      {isOpen && <ImageViewer uri={uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}
