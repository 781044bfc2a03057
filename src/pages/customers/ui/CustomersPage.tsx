import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useIsHistoryLoaded } from '@/shared/storage';
import { IconButton, LargeHeader, Screen, SearchField, SegmentedControl, SkeletonList } from '@/shared/ui';

import { PassengerList } from './PassengerList';
import { SourceList } from './SourceList';

const TABS = ['sources', 'passengers'] as const;

export function CustomersPage() {
  const { t } = useTranslation(['customers', 'tabs']);
  const navigation = useAppNavigation();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [tab, setTab] = useState<(typeof TABS)[number]>('sources');
  const [query, setQuery] = useState('');
  const addAction = {
    label: t(`add.${tab}`),
    onPress: () => navigation.navigate(tab === 'sources' ? 'SourceEditor' : 'PassengerEditor', {}),
  };

  const header = (
    <>
      <LargeHeader
        title={t('tabs:Customers')}
        actions={<IconButton icon="add" iconSize={24} {...addAction} />}
      />
      <View className="gap-2 px-4 pb-2">
        <SegmentedControl
          role="tab"
          label={t('tabs:Customers')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </View>
    </>
  );

  if (!isHistoryLoaded) {
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );
  }
  const List = tab === 'sources' ? SourceList : PassengerList;
  return <List header={header} query={query.trim()} addAction={addAction} />;
}
