import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import type { Stop } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Banner, Button, FullScreenModal, Screen, SearchField, Spinner, StackHeader } from '@/shared/ui';

import type { AirportLocation } from '../model/address-option';
import { useAddressOptions } from '../model/useAddressOptions';
import { AddressOptionRow } from './AddressOptionRow';

interface AddressSearchProps {
  label: string;
  initialAddress: Stop | null;
  passengerId: string | null;
  onDone: (address: Stop | null, airportLocation: AirportLocation | null) => void;
}

export function AddressSearch({ label, initialAddress, passengerId, onDone }: AddressSearchProps) {
  const { t } = useTranslation(['place', 'common']);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialAddress?.text ?? '');
  const query = text.trim();
  const { options, isLoading, isUnavailable } = useAddressOptions(query, passengerId);

  /** Every way out keeps the text. Coordinates belong to the text that they came with. */
  function keepTypedText(): void {
    if (query === '') onDone(null, null);
    else
      onDone(query === initialAddress?.text ? initialAddress : { text: query, lat: null, lng: null }, null);
  }

  const header = (
    <View className="pb-2">
      <StackHeader
        title={label}
        onBack={keepTypedText}
        actions={<Button variant="text" label={t('common:done')} onPress={keepTypedText} />}
      />
      <SearchField
        ref={inputRef}
        label={t('placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={keepTypedText}
        enterKeyHint="done"
        className="mx-4"
      />
    </View>
  );

  return (
    <FullScreenModal label={label} onClose={keepTypedText} onShow={() => inputRef.current?.focus()}>
      <Screen header={header}>
        {options.length > 0 && (
          <View>
            {options.map((option) => (
              <AddressOptionRow
                key={option.address.text}
                option={option}
                query={query}
                onPress={() => onDone(option.address, option.airportLocation)}
              />
            ))}
          </View>
        )}
        {isUnavailable && <Banner icon="cloud-offline-outline" message={t('unavailable')} />}
        {isLoading && options.length === 0 && <Spinner color="muted" />}
        {!isLoading && !isUnavailable && options.length === 0 && (
          <Banner icon="location-outline" message={t(query === '' ? 'prompt' : 'noMatches')} />
        )}
        {query !== '' && (
          <Button
            variant="secondary"
            size="small"
            icon="create-outline"
            label={t('useTypedText')}
            onPress={keepTypedText}
          />
        )}
      </Screen>
    </FullScreenModal>
  );
}
