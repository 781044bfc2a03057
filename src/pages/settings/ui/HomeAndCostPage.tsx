import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { getHome, useCurrency, useSettings, type Settings } from '@/entities/settings';
import type { Stop } from '@/entities/trip';
import { AddressField } from '@/features/place-search';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput, parseMoney } from '@/shared/lib/money';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, IconTile, MoneyField, Screen, StackHeader, Text, useLeaveGuard } from '@/shared/ui';

import { useSaveSettings } from '../model/useSaveSettings';

const formSchema = z.object({
  home: z.custom<Stop | null>(),
  costPerKm: z.string().refine((text) => text.trim() === '' || (parseMoney(text) ?? -1) >= 0),
});

type FormValues = z.infer<typeof formSchema>;

function toFormValues(settings: Settings): FormValues {
  return { home: getHome(settings), costPerKm: formatMoneyInput(settings.costPerKm) };
}

function Welcome() {
  const { t } = useTranslation('settings');
  return (
    <View className="gap-2 pb-3 pt-10">
      <IconTile icon="car-sport" size={64} shape="square" />
      <Text role="heading" variant="title" className="mt-3">
        {t('welcomeTitle')}
      </Text>
      <Text color="muted">{t('welcomeMessage')}</Text>
    </View>
  );
}

/** The first-run step, and the same form from Settings. */
export function HomeAndCostPage() {
  const { t } = useTranslation(['settings', 'common']);
  const { isFirstRun } = useRouteParams<'HomeAndCost'>();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const saveSettings = useSaveSettings();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toFormValues(useSettings()),
  });
  const { isDirty, dirtyFields } = formState;
  const { allowLeave } = useLeaveGuard(isDirty);

  // Storing the currency ends the first run, and keeps the currency when the phone's region changes.
  async function saveAndLeave(fields: Partial<Settings>): Promise<void> {
    if (!(await saveSettings({ ...fields, currency }))) return;
    allowLeave();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ home, costPerKm }) =>
    saveAndLeave({
      ...(dirtyFields.home && {
        homeText: home?.text ?? null,
        homeLat: home?.lat ?? null,
        homeLng: home?.lng ?? null,
      }),
      ...(dirtyFields.costPerKm && { costPerKm: parseMoney(costPerKm) }),
    }),
  );

  return (
    <Screen
      header={!isFirstRun && <StackHeader title={t('homeAndCost')} onBack={navigation.goBack} />}
      footer={
        <>
          {isFirstRun && (
            <Button
              variant="secondary"
              label={t('common:skip')}
              onPress={() => saveAndLeave({})}
              className="grow"
            />
          )}
          <Button
            label={t(isFirstRun ? 'common:continue' : 'common:save')}
            onPress={() => submitForm()}
            className="grow-[2]"
          />
        </>
      }
    >
      {isFirstRun && <Welcome />}
      <Controller
        control={control}
        name="home"
        render={({ field }) => (
          <AddressField
            label={t('homeBase')}
            hint={t('homeBaseHint')}
            value={field.value}
            onChange={(home) => field.onChange(home)}
          />
        )}
      />
      <Controller
        control={control}
        name="costPerKm"
        render={({ field, fieldState }) => (
          <MoneyField
            label={t('costPerKm')}
            hint={t('costPerKmHint')}
            error={fieldState.error && t('costPerKmInvalid')}
            currency={currency}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
