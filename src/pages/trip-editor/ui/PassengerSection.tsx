import { useTranslation } from '@/shared/i18n';
import { ListGroup, SectionTitle } from '@/shared/ui';

import { FormStepper, FormTextField } from './FormFields';
import { PassengerNotice } from './PassengerNotice';

export function PassengerSection() {
  const { t } = useTranslation('editor');
  return (
    <>
      <SectionTitle title={t('section.passenger')} />
      <ListGroup>
        <FormStepper name="paxCount" />
        <FormStepper name="luggageCount" />
        <FormStepper name="childSeats" />
      </ListGroup>
      <FormTextField name="passengerName" icon="person-outline" autoCapitalize="words" autoCorrect={false} />
      <FormTextField name="passengerPhone" icon="call-outline" inputMode="tel" />
      <PassengerNotice />
    </>
  );
}
