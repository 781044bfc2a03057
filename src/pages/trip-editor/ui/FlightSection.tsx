import { useTranslation } from '@/shared/i18n';
import { Columns, SectionTitle } from '@/shared/ui';

import { useEditor, useFormValues, useTimeValues } from '../model/editor-context';
import { getFlightDay } from '../model/form-times';
import { AddButton } from './AddButton';
import { FormDateField, FormTextField, FormTimeField } from './FormFields';
import { useDisclosure } from './useDisclosure';

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;
const TIME_LABELS = { from_airport: 'landingTime', to_airport: 'takeoffTime' } as const;

export function FlightSection() {
  const { t } = useTranslation('editor');
  const { changeValues } = useEditor();
  const { direction } = useFormValues('direction');
  const times = useTimeValues();
  const { isOpen, open } = useDisclosure(['flightNo', 'flightMinute', 'airport', 'terminal']);
  const hasNoAirport = direction === 'charter' || direction === 'other';
  if (hasNoAirport && !isOpen) return <AddButton label={t('addFlight')} onPress={open} />;

  return (
    <>
      <SectionTitle title={t('section.flight')} />
      <Columns>
        <FormTextField name="flightNo" {...CODE_INPUT} />
        <FormTimeField
          name="flightMinute"
          label={t(direction === null || hasNoAirport ? 'field.flightMinute' : TIME_LABELS[direction])}
          initialValue={times.pickupMinute}
          onClear={() => changeValues({ flightDay: null, flightMinute: null })}
        />
      </Columns>
      {times.flightMinute !== null && <FormDateField name="flightDay" impliedValue={getFlightDay(times)} />}
      <Columns>
        <FormTextField name="airport" {...CODE_INPUT} />
        <FormTextField name="terminal" {...CODE_INPUT} />
      </Columns>
    </>
  );
}
