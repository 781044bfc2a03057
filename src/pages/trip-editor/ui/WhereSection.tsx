import { View } from 'react-native';

import type { Stop } from '@/entities/trip';
import { AddressField } from '@/features/place-search';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { FieldMessage, IconButton, IconText, SectionTitle } from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { getAddressPatch, getReversePatch } from '../model/form-patches';
import { useFormRoute } from '../model/useFormRoute';
import { useKnownPassenger } from '../model/useKnownPassenger';
import { AddButton } from './AddButton';
import { FieldAnchor } from './FormFields';
import { useFieldStatus } from './useFieldStatus';

const MAX_STOP_COUNT = 20;
const EMPTY_STOP: Stop = { text: '', lat: null, lng: null };

function EndField({ name }: { name: 'origin' | 'destination' }) {
  const { t } = useTranslation('editor');
  const { form, changeValues } = useEditor();
  const values = useFormValues(name, 'direction');
  const isAirport = values.direction === (name === 'origin' ? 'from_airport' : 'to_airport');
  return (
    <FieldAnchor name={name}>
      <AddressField
        label={t(`field.${name}`)}
        icon={isAirport ? 'airplane-outline' : 'location-outline'}
        value={values[name]}
        passengerId={useKnownPassenger()?.id}
        onChange={(address, location) =>
          changeValues(getAddressPatch(form.getValues(), name, address, location))
        }
        {...useFieldStatus(name)}
      />
    </FieldAnchor>
  );
}

function StopFields({ stops }: { stops: Stop[] }) {
  const { t } = useTranslation('editor');
  const { changeValues } = useEditor();
  const passengerId = useKnownPassenger()?.id;
  const replaceStop = (index: number, replacements: Stop[]) =>
    changeValues({
      stops: stops.flatMap((stop, stopIndex) => (stopIndex === index ? replacements : [stop])),
    });
  return (
    <FieldAnchor name="stops">
      <View className="gap-3">
        {stops.map((stop, index) => (
          <View key={index} className="flex-row items-end gap-2">
            <AddressField
              label={t('stop', { number: index + 1 })}
              icon="ellipse-outline"
              value={stop.text === '' ? null : stop}
              passengerId={passengerId}
              onChange={(address) => replaceStop(index, [address ?? EMPTY_STOP])}
              className="flex-1"
            />
            <IconButton
              icon="trash-outline"
              iconSize={18}
              label={t('removeStop', { number: index + 1 })}
              onPress={() => replaceStop(index, [])}
              className="mb-0.5"
            />
          </View>
        ))}
      </View>
      <FieldMessage {...useFieldStatus('stops')} />
    </FieldAnchor>
  );
}

function RouteLine() {
  const { t } = useTranslation('editor');
  const { formatKm, formatDuration } = useFormatters();
  const { hasBothEnds, estimate, isLoading, estDurationMin } = useFormRoute();
  if (!hasBothEnds) return null;
  if (!estimate)
    return <IconText icon="car-outline" text={t(isLoading ? 'route.loading' : 'route.unavailable')} />;

  const distance = formatKm(estimate.km);
  const waitMin = (estDurationMin ?? 0) - estimate.durationMin;
  const text = joinParts([
    estimate.isApproximate ? t('route.approximate', { distance }) : distance,
    formatDuration(estimate.durationMin),
    waitMin > 0 && t('route.wait', { duration: formatDuration(waitMin) }),
  ]);
  return <IconText icon="car-outline" text={text} />;
}

export function WhereSection() {
  const { t } = useTranslation('editor');
  const { form, changeValues } = useEditor();
  const { origin, stops, destination } = useFormValues('origin', 'stops', 'destination');
  const swapButton = (origin || destination) && (
    <IconButton
      icon="swap-vertical"
      variant="plain"
      color="accent"
      label={t('swap')}
      onPress={() => changeValues(getReversePatch(form.getValues()))}
      className="-my-3 -mr-2"
    />
  );
  return (
    <>
      <SectionTitle title={t('section.where')} trailing={swapButton} />
      <EndField name="origin" />
      {stops.length > 0 && <StopFields stops={stops} />}
      <EndField name="destination" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 pl-3.5">
          <RouteLine />
        </View>
        {stops.length < MAX_STOP_COUNT && (
          <AddButton label={t('addStop')} onPress={() => changeValues({ stops: [...stops, EMPTY_STOP] })} />
        )}
      </View>
    </>
  );
}
