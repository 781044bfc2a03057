import { useState } from 'react';
import { View } from 'react-native';

import { useSource, type Source } from '@/entities/source';
import { useTranslation } from '@/shared/i18n';
import { Chip, ChipRow, FieldMessage, Text, type FieldStatus } from '@/shared/ui';

import { useRecentSources } from '../model/recent-sources';
import { SourceSearch } from './SourceSearch';

const CHIP_COUNT = 3;

interface SourcePickerProps extends FieldStatus {
  label: string;
  isLabelHidden?: boolean;
  sourceId: string | null;
  /** The name of a source that has no record yet, shown while `sourceId` is null. */
  unsavedName?: string | null;
  /** Tapping the selected chip passes null. */
  onChange: (source: Source | null) => void;
}

/** The recent sources as chips, and a search for picking or adding another. */
export function SourcePicker({
  label,
  isLabelHidden,
  sourceId,
  unsavedName,
  onChange,
  ...status
}: SourcePickerProps) {
  const { t } = useTranslation('sourcePicker');
  const [isSearching, setIsSearching] = useState(false);
  const selectedSource = useSource(sourceId);
  const recentSources = useRecentSources();
  const chipSources = recentSources.slice(0, CHIP_COUNT);
  if (selectedSource && !chipSources.includes(selectedSource)) chipSources.unshift(selectedSource);

  return (
    <View role="group" aria-label={label}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" className="mb-0.5">
          {label}
        </Text>
      )}
      <ChipRow isWrapping>
        {!selectedSource && unsavedName ? (
          <Chip label={unsavedName} isSelected onPress={() => onChange(null)} />
        ) : null}
        {chipSources.map((source) => (
          <Chip
            key={source.id}
            label={source.name}
            isSelected={source === selectedSource}
            onPress={() => onChange(source === selectedSource ? null : source)}
          />
        ))}
        <Chip
          {...(chipSources.length > 0 ? { label: t('other') } : { label: t('addFirst'), icon: 'add' })}
          onPress={() => setIsSearching(true)}
        />
      </ChipRow>
      <FieldMessage {...status} />
      {isSearching && (
        <SourceSearch
          label={label}
          sources={recentSources}
          selectedSource={selectedSource}
          onClose={() => setIsSearching(false)}
          onSelect={(source) => {
            setIsSearching(false);
            onChange(source);
          }}
        />
      )}
    </View>
  );
}
