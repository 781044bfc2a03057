import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { findSourceByName, useSources, type Source } from '@/entities/source';
import { useTranslation } from '@/shared/i18n';
import { foldText, joinParts } from '@/shared/lib/text';
import { FullScreenModal, ListGroup, ListRow, Screen, SearchField, StackHeader, Text } from '@/shared/ui';

import { NewSourceCard } from './NewSourceCard';

const MAX_ROW_COUNT = 50;

interface SourceSearchProps {
  label: string;
  sources: readonly Source[];
  selectedSource: Source | undefined;
  onSelect: (source: Source) => void;
  onClose: () => void;
}

export function SourceSearch({ label, sources, selectedSource, onSelect, onClose }: SourceSearchProps) {
  const { t } = useTranslation(['sourcePicker', 'trip']);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const allSources = useSources();
  const foldedQuery = foldText(text);
  // An archived or merged source is still found by its full name, so that it is not created a second time.
  const exactMatch = foldedQuery === '' ? undefined : findSourceByName(allSources, text);
  const partialMatches = sources.filter(
    (source) => source !== exactMatch && foldText(source.name).includes(foldedQuery),
  );
  const matches = [...(exactMatch ? [exactMatch] : []), ...partialMatches].slice(0, MAX_ROW_COUNT);

  const header = (
    <View className="pb-2">
      <StackHeader title={label} onBack={onClose} />
      <SearchField ref={inputRef} label={t('search')} value={text} onChangeText={setText} className="mx-4" />
    </View>
  );

  return (
    <FullScreenModal label={label} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <Screen header={header}>
        {matches.length > 0 && (
          <ListGroup>
            {matches.map((source) => (
              <ListRow
                key={source.id}
                title={source.name}
                subtitle={joinParts([
                  t(`trip:sourceType.${source.type}`),
                  source.isArchived && t('archived'),
                ])}
                isSelected={source === selectedSource}
                onPress={() => onSelect(source)}
              />
            ))}
          </ListGroup>
        )}
        {foldedQuery === '' && (
          <Text variant="footnote" color="muted">
            {t('prompt')}
          </Text>
        )}
        {foldedQuery !== '' && !exactMatch && <NewSourceCard name={text.trim()} onCreated={onSelect} />}
      </Screen>
    </FullScreenModal>
  );
}
