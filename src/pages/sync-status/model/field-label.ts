const FIELDS_BY_LABEL = {
  time: ['pickupAt', 'pickupDate', 'dropoffAt', 'estDurationMin'],
  origin: ['originText', 'originLat', 'originLng'],
  destination: ['destText', 'destLat', 'destLng'],
  stops: ['stops'],
  distance: ['estKm', 'actualKm'],
  flight: ['airport', 'terminal', 'flightNo', 'flightAt'],
  paxCount: ['paxCount'],
  luggageCount: ['luggageCount'],
  childSeats: ['childSeats'],
  vehicleType: ['vehicleType'],
  specialNeeds: ['specialNeeds'],
  signText: ['signText'],
  notes: ['notes'],
  name: ['name', 'sourceName'],
  phone: ['phone'],
  fare: ['fare', 'cancellationFee'],
  costs: ['costs', 'costPerKm'],
  payment: ['amountPaid', 'paymentMethod', 'passengerPayableAmount'],
  commission: ['commissionAmount', 'commissionPaidAmount', 'commissionPercent'],
  home: ['homeText', 'homeLat', 'homeLng'],
};

type FieldLabelKey = keyof typeof FIELDS_BY_LABEL;

/** Returns the translation key that names `field` to a driver, or undefined for a field that has no form input. */
export function findFieldLabelKey(field: string | null): FieldLabelKey | undefined {
  const labelKeys = Object.keys(FIELDS_BY_LABEL) as FieldLabelKey[];
  return labelKeys.find((labelKey) => field !== null && FIELDS_BY_LABEL[labelKey].includes(field));
}
