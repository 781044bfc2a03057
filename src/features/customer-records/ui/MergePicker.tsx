import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import {
  Button,
  EmptyState,
  FullScreenModal,
  ListGroupItem,
  ListRow,
  ListScreen,
  SearchField,
  StackHeader,
  Text,
} from '@/shared/ui';

import { useCustomerLabel } from '../model/useCustomerLabel';
import type { Customer } from '../model/customer';
import { createCustomerFilter, getFoldedName, sortByName } from '../model/customer-search';

interface MergePickerProps<T> {
  duplicate: T;
  /** May include `duplicate`, which is not listed. */
  candidates: readonly T[];
  initialTarget?: T;
  getSubtitle: (candidate: T) => string | null;
  onMerge: (target: T) => unknown;
  onClose: () => void;
}

/** Chooses the record that `duplicate` becomes part of. Likely duplicates are listed first, then the rest by name. */
export function MergePicker<T extends Customer>({
  duplicate,
  candidates,
  initialTarget,
  getSubtitle,
  onMerge,
  onClose,
}: MergePickerProps<T>) {
  const { t } = useTranslation(['customers', 'common']);
  const getLabel = useCustomerLabel();
  const [query, setQuery] = useState('');
  const [targetId, setTargetId] = useState(initialTarget?.id);
  const target = candidates.find(({ id }) => id === targetId);
  const title = t('merge.title', { name: getLabel(duplicate) });

  const sortedCandidates = useMemo(() => sortByName(candidates, (candidate) => candidate), [candidates]);
  const matches = sortedCandidates
    .filter(createCustomerFilter(query))
    .filter(({ id }) => id !== duplicate.id);
  const isLikely = (candidate: T) =>
    candidate.id === initialTarget?.id || getFoldedName(candidate) === getFoldedName(duplicate);
  const rows = [...matches.filter(isLikely), ...matches.filter((candidate) => !isLikely(candidate))];

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <ListScreen
        header={
          <View className="pb-2">
            <StackHeader title={title} backKind="close" onBack={onClose} />
            <SearchField label={t('search')} value={query} onChangeText={setQuery} className="mx-4" />
          </View>
        }
        footer={
          <>
            <Text variant="footnote" color="muted" className="w-full pb-1">
              {target
                ? t('merge.effect', { duplicate: getLabel(duplicate), target: getLabel(target) })
                : t('merge.prompt')}
            </Text>
            <Button
              label={t('merge.confirm')}
              icon="git-merge-outline"
              isDisabled={!target}
              className="grow"
              onPress={() => {
                onClose();
                return target && onMerge(target);
              }}
            />
          </>
        }
        data={rows}
        extraData={targetId}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={t('merge.empty')} />}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              title={getLabel(item)}
              subtitle={getSubtitle(item)}
              isSelected={item.id === targetId}
              onPress={() => setTargetId(item.id)}
            />
          </ListGroupItem>
        )}
      />
    </FullScreenModal>
  );
}
