import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { Button, HighlightedText } from '@/shared/ui';

import type { MarkedMessage } from '../model/marked-message';

/** Text past either limit is longer than the preview on any phone, so the button always reveals more. */
const MAX_SHORT_LENGTH = 230;
const MAX_SHORT_LINE_COUNT = 6;
const PREVIEW_LINE_COUNT = 4;

/** A long message starts as a preview, so that it does not push the form off the screen. */
export function MessageText({ text, ranges }: MarkedMessage) {
  const { t } = useTranslation('orderSource');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_SHORT_LENGTH || text.split('\n').length > MAX_SHORT_LINE_COUNT;
  return (
    <>
      <HighlightedText
        testID="order-message"
        text={text}
        ranges={ranges}
        variant="callout"
        color="secondary"
        numberOfLines={isLong && !isExpanded ? PREVIEW_LINE_COUNT : undefined}
        selectable={!isLong || isExpanded}
      />
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'showLess' : 'showAll')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2.5 self-start"
        />
      )}
    </>
  );
}
