import { View } from 'react-native';

import { useCaptureFile, type Capture } from '@/entities/capture';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Icon, IconTile, PrivateImage, Text } from '@/shared/ui';

const THUMBNAIL_SIZE = 48;
const THUMBNAIL_STYLE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 14 };
const KIND_ICONS = { text: 'chatbox', image: 'image', audio: 'mic' } as const;
const EXCERPT_LENGTH = 160;

/** What was captured and when. `title` defaults to the start of the message. */
export function CapturePreview({ capture, title }: { capture: Capture; title?: string }) {
  const { t } = useTranslation('drafts');
  const { formatShortDay, formatTime } = useFormatters();
  const file = useCaptureFile(capture);
  const { kind, capturedAt, source } = capture;
  const excerpt = (capture.text ?? capture.recognizedText)?.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');

  return (
    <View className="flex-row items-center gap-3">
      {kind === 'image' && file ? (
        <PrivateImage
          source={{ uri: file.uri }}
          accessibilityLabel={t('kinds.image')}
          recyclingKey={capture.id}
          contentPosition="top"
          style={THUMBNAIL_STYLE}
        />
      ) : (
        <IconTile icon={KIND_ICONS[kind]} shape="square" size={THUMBNAIL_SIZE} />
      )}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {title ?? excerpt ?? t(`kinds.${kind}`)}
        </Text>
        {title && excerpt ? (
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {excerpt}
          </Text>
        ) : null}
        <Text variant="footnote" color="muted">
          {joinParts([
            t('addedAt', { day: formatShortDay(capturedAt), time: formatTime(capturedAt) }),
            source?.sourceName,
          ])}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </View>
  );
}
