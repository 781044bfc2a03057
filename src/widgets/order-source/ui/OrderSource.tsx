import { useState } from 'react';
import { View } from 'react-native';

import { AudioPlayback, useCapture, useCaptureFile } from '@/entities/capture';
import { useTranslation } from '@/shared/i18n';
import { Card, Icon, Pressable, Text, type IconName } from '@/shared/ui';

import { getMarkedMessage } from '../model/marked-message';
import { MessageText } from './MessageText';
import { OriginalImage } from './OriginalImage';

const KIND_ICONS = {
  text: 'chatbox-outline',
  image: 'image-outline',
  audio: 'mic-outline',
} as const satisfies Record<string, IconName>;

interface OrderSourceProps {
  captureId: string | null;
  /** Marks only this order. It defaults to the order of `tripId`, and otherwise to all of them. */
  orderIndex?: number;
  tripId?: string;
  /** Shown on a phone that does not have the capture. */
  orderText?: string | null;
  /** The fields whose words are marked as needing a check. */
  uncertainFields?: readonly string[];
  /** Starts as one line with `title`. */
  isCollapsible?: boolean;
  title?: string;
}

/** The original message with what was read marked in it, and its image or recording. */
export function OrderSource(props: OrderSourceProps) {
  const { captureId, orderIndex, tripId, orderText, uncertainFields = [], isCollapsible, title } = props;
  const { t } = useTranslation('orderSource');
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const capture = useCapture(captureId);
  const file = useCaptureFile(capture);
  const order = capture?.orders.find((item, index) => index === orderIndex || item.tripId === tripId);
  const message = capture ? getMarkedMessage(capture, order, uncertainFields) : null;
  const { text, ranges } = message?.text ? message : { text: orderText ?? '', ranges: [] };
  const kind = capture?.kind ?? 'text';
  if (text === '' && !file) return null;

  return (
    <Card variant="soft" isFlush className="px-3">
      {isCollapsible && (
        <Pressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 flex-row items-center gap-2 py-2"
        >
          <Icon name={KIND_ICONS[kind]} size={17} color="muted" />
          <Text variant="footnote" color="secondary" className="flex-1">
            {title ?? t(`title.${kind}`)}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
        </Pressable>
      )}
      {isExpanded && (
        <View className={isCollapsible ? 'gap-2 pb-3' : 'gap-2 py-3'}>
          {text !== '' && <MessageText text={text} ranges={ranges} />}
          {file && kind === 'image' && <OriginalImage uri={file.uri} />}
          {file && kind === 'audio' && <AudioPlayback uri={file.uri} />}
        </View>
      )}
    </Card>
  );
}
