import { useState } from 'react';

import { useSettings } from '@/entities/settings';
import { ConnectionList, listWaypoints } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { useToday } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, Screen, StackHeader } from '@/shared/ui';

import { useAmountsForm } from '../model/amounts-form';
import { changePickupAt, createCandidate } from '../model/candidate';
import { estimateRoundedCost } from '../model/rounded-cost';
import { useFitResult } from '../model/useFitResult';
import { usePastedOrders, type PastedOrder } from '../model/usePastedOrders';
import { useTripCreation } from '../model/useTripCreation';
import { CostCard } from './CostCard';
import { PasteBanner } from './PasteBanner';
import { PickupFields } from './PickupFields';
import { ProfitCard } from './ProfitCard';
import { RouteFields } from './RouteFields';
import { VerdictBanner } from './VerdictBanner';

export function FitCheckPage() {
  const { t } = useTranslation('fitCheck');
  const navigation = useAppNavigation();
  const params = useRouteParams<'FitCheck'>();
  const today = useToday();
  const { costPerKm } = useSettings();
  const [candidate, setCandidate] = useState(() =>
    createCandidate(params.pickupAt ? { pickupAt: params.pickupAt } : { pickupDate: params.day ?? today }),
  );
  const [pastedOrder, setPastedOrder] = useState<PastedOrder | null>(null);
  const { form, amounts } = useAmountsForm();
  const { state: pasteState, pasteOrders, showNextOrder } = usePastedOrders(showOrder);
  const result = useFitResult(candidate);
  const openEditor = useTripCreation(
    candidate.originText !== null || candidate.destText !== null,
    pastedOrder,
  );

  const { estimate, trip, connections } = result;
  const fare = amounts?.fare ?? null;
  const cost =
    estimate && amounts && costPerKm !== null
      ? estimateRoundedCost(estimate.km, costPerKm, amounts.tolls ?? 0)
      : null;

  function showOrder(nextOrder: PastedOrder): void {
    const { fields } = nextOrder.order;
    setPastedOrder(nextOrder);
    setCandidate(createCandidate(fields));
    form.reset({ tolls: '', fare: formatMoneyInput(fields.fare ?? null) });
  }

  /** Warns while one of `fields` still holds a value that was read with low confidence. */
  function getLowConfidenceWarning(
    ...fields: ('pickupDate' | 'pickupAt' | 'originText' | 'destText' | 'fare')[]
  ) {
    const values = { ...candidate, fare };
    const isLowConfidence = fields.some(
      (field) =>
        pastedOrder?.order.hints[field] && (pastedOrder.order.fields[field] ?? null) === values[field],
    );
    return isLowConfidence ? t('lowConfidence') : undefined;
  }

  const createTrip = form.handleSubmit((values) =>
    openEditor({ ...candidate, fare: values.fare, costs: values.tolls }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          onBack={navigation.goBack}
          actions={<Button variant="text" label={t('paste.action')} onPress={pasteOrders} />}
        />
      }
      footer={<Button label={t('createTrip')} onPress={() => createTrip()} className="grow" />}
    >
      <PasteBanner state={pasteState} onNextOrder={showNextOrder} />
      <PickupFields
        candidate={candidate}
        onChange={setCandidate}
        warning={getLowConfidenceWarning('pickupDate', 'pickupAt')}
      />
      <RouteFields
        candidate={candidate}
        onChange={setCandidate}
        warning={getLowConfidenceWarning('originText', 'destText')}
      />
      <VerdictBanner
        result={result}
        onTryTime={(pickupAt) => setCandidate(changePickupAt(candidate, pickupAt))}
      />
      {listWaypoints(candidate).length > 0 && (
        <>
          <CostCard estimate={estimate} cost={cost} control={form.control} />
          {trip && <ConnectionList trip={trip} connections={connections} isNew />}
          <ProfitCard
            trip={candidate}
            {...{ connections, fare, cost }}
            control={form.control}
            fareWarning={getLowConfidenceWarning('fare')}
          />
        </>
      )}
    </Screen>
  );
}
