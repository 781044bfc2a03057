import { View } from 'react-native';

import { useDeviceServices, type ImageSource, type LocalFile } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { ActionTile, Button, Card, EmptyState, IconButton, PrivateImage, showErrorToast } from '@/shared/ui';

import { usePanelHeight } from '../model/usePanelHeight';
import { usePermissionDenial } from '../model/usePermissionDenial';
import { DenialBanner } from './DenialBanner';

const IMAGE_SOURCES = ['gallery', 'camera'] as const;

interface PhotoPanelProps {
  image: LocalFile | null;
  onChange: (image: LocalFile | null) => void;
}

export function PhotoPanel({ image, onChange }: PhotoPanelProps) {
  const { t } = useTranslation('capture');
  const { imagePicker, clipboard } = useDeviceServices();
  const height = usePanelHeight();
  const denials = { camera: usePermissionDenial('camera'), gallery: usePermissionDenial('gallery') };

  async function pickImage(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImage(source);
    if (result.kind === 'picked') onChange(result.file);
    if (result.kind === 'denied') denials[source].markDenied();
    if (result.kind === 'failed')
      showErrorToast(t(source === 'camera' ? 'photo.cameraFailed' : 'fileUnreadable'));
  }

  async function pasteImage(): Promise<void> {
    const file = await clipboard.readImage();
    if (file) onChange(file);
    else showErrorToast(t('photo.nothingToPaste'));
  }

  return (
    <>
      {IMAGE_SOURCES.filter((source) => denials[source].isDenied).map((source) => (
        <DenialBanner key={source} permission={source} />
      ))}
      {image ? (
        <>
          <Card variant="soft" isFlush className="overflow-hidden p-3">
            <PrivateImage
              source={{ uri: image.uri }}
              accessibilityLabel={t('photo.preview')}
              contentFit="contain"
              style={{ height }}
            />
            <IconButton
              icon="trash-outline"
              label={t('photo.remove')}
              onPress={() => onChange(null)}
              className="absolute right-2 top-2"
            />
          </Card>
          <View className="flex-row gap-2">
            <ActionTile
              icon="images-outline"
              label={t('photo.replace')}
              onPress={() => pickImage('gallery')}
            />
            <ActionTile icon="camera-outline" label={t('photo.camera')} onPress={() => pickImage('camera')} />
          </View>
        </>
      ) : (
        <>
          <EmptyState
            icon="image-outline"
            title={t('photo.emptyTitle')}
            message={t('photo.emptyMessage')}
            action={{ label: t('photo.gallery'), onPress: () => pickImage('gallery') }}
            secondaryAction={{ label: t('photo.paste'), onPress: pasteImage }}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('photo.camera')}
            onPress={() => pickImage('camera')}
          />
        </>
      )}
    </>
  );
}
