import { useTranslation } from '@/shared/i18n';
import { Columns, SectionTitle } from '@/shared/ui';

import { useFormValues } from '../model/editor-context';
import { useFormRoute } from '../model/useFormRoute';
import { AddButton } from './AddButton';
import { FormNumberField, FormTextField } from './FormFields';
import { useDisclosure } from './useDisclosure';

function SignField() {
  return <FormTextField name="signText" placeholder={useFormValues('passengerName').passengerName} />;
}

export function NeedsSection() {
  const { t } = useTranslation('editor');
  return (
    <>
      <SectionTitle title={t('section.needs')} />
      <FormTextField name="vehicleType" placeholder={t('example.vehicleType')} />
      <SignField />
      <FormTextField
        name="specialNeeds"
        placeholder={t('example.specialNeeds')}
        multiline
        style={{ minHeight: 46 }}
      />
      <FormTextField name="notes" placeholder={t('example.notes')} multiline />
    </>
  );
}

export function DistanceSection() {
  const { t } = useTranslation('editor');
  const { estKm, estDurationMin } = useFormRoute();
  const { isOpen, open } = useDisclosure(['actualKm'], ['estKm', 'estDurationMin']);
  if (!isOpen) return <AddButton label={t('section.distance')} onPress={open} />;
  return (
    <>
      <SectionTitle title={t('section.distance')} />
      <Columns>
        <FormNumberField name="estKm" suffix={t('unit.km')} placeholder={estKm?.toString()} />
        <FormNumberField
          name="estDurationMin"
          suffix={t('unit.min')}
          placeholder={estDurationMin?.toString()}
        />
      </Columns>
      <FormNumberField name="actualKm" suffix={t('unit.km')} />
    </>
  );
}
