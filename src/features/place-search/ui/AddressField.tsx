import { useState } from 'react';

import type { Stop } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { PickerField, type FieldProps } from '@/shared/ui';

import type { AirportLocation } from '../model/address-option';
import { AddressSearch } from './AddressSearch';

interface AddressFieldProps extends FieldProps {
  value: Stop | null;
  /** `airportLocation` is given when the chosen suggestion is an airport or a terminal. */
  onChange: (value: Stop | null, airportLocation: AirportLocation | null) => void;
  /** This passenger's past addresses are offered first. */
  passengerId?: string | null;
  placeholder?: string;
  /** When given, a field with a value shows a clear button. */
  onClear?: () => void;
}

/** Opens a full-screen search, where the keyboard cannot cover the suggestions. Free text is always accepted. */
export function AddressField({ value, onChange, passengerId = null, ...field }: AddressFieldProps) {
  const { t } = useTranslation('place');
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <PickerField
        icon="location-outline"
        placeholder={t('placeholder')}
        {...field}
        valueText={value?.text ?? null}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <AddressSearch
          label={field.label}
          initialAddress={value}
          passengerId={passengerId}
          onDone={(address, airportLocation) => {
            setIsSearching(false);
            onChange(address, airportLocation);
          }}
        />
      )}
    </>
  );
}
