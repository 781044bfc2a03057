/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import { sendRequest } from '../send-request';
export interface CodeRequest {
  /** @maxLength 254 */
  email: string;
  /**
   * BCP 47 tag for the language of the mail.
   * @maxLength 35
   */
  locale?: string;
}

export interface CodeSignInRequest {
  /** @maxLength 254 */
  email: string;
  /** @maxLength 32 */
  code: string;
}

/**
 * The problem with each invalid request field.
 */
export type ErrorResponseFields = { [key: string]: string };

export interface ErrorResponse {
  /** Stable identifier that clients branch on. */
  code: string;
  /** Explanation for developers, in English. */
  message: string;
  /** The problem with each invalid request field. */
  fields?: ErrorResponseFields;
}

/**
 * Exactly one of `text`, `image` and `audio`, with the circumstances of its capture.
 */
export interface ExtractRequest {
  text?: string;
  image?: Blob;
  audio?: Blob;
  timeZone: string;
  /** @pattern ^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,12}$ */
  locale?: string;
  /** Relative dates resolve against it. */
  capturedAt?: string;
}

export type ExtractResponseConfidence = { [key: string]: number };

export type ExtractResponseIntent = (typeof ExtractResponseIntent)[keyof typeof ExtractResponseIntent];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ExtractResponseIntent = {
  create: 'create',
  update: 'update',
  cancel: 'cancel',
} as const;

export type ExtractResponseTimeShift = TimeShift | null;

/**
 * `pickupDate` marks the written date and `pickupAt` the written time.
 */
export type ExtractResponseSpans = { [key: string]: TextSpan };

/**
 * Has an entry for each field with confidence below 0.8.
 */
export type ExtractResponseHints = { [key: string]: Hint };

/**
 * The message's first order, or an empty `extracted` if it has none.
 */
export interface ExtractResponse {
  extracted: ExtractedFields;
  confidence: ExtractResponseConfidence;
  intent: ExtractResponseIntent;
  matchFields: MatchFields;
  timeShift?: ExtractResponseTimeShift;
  /** `pickupDate` marks the written date and `pickupAt` the written time. */
  spans: ExtractResponseSpans;
  /** Has an entry for each field with confidence below 0.8. */
  hints: ExtractResponseHints;
  additionalOrders: ExtractedOrder[];
  /** The input text, the recognised text or the transcript. */
  text: string;
}

export type ExtractedFieldsPickupAt = string | null;

export type ExtractedFieldsPickupDate = string | null;

export type ExtractedFieldsDropoffAt = string | null;

export type ExtractedFieldsDirection = 'to_airport' | 'from_airport' | 'charter' | 'other' | null;

export type ExtractedFieldsOriginText = string | null;

export type ExtractedFieldsOriginLat = number | null;

export type ExtractedFieldsOriginLng = number | null;

export type ExtractedFieldsDestText = string | null;

export type ExtractedFieldsDestLat = number | null;

export type ExtractedFieldsDestLng = number | null;

export type ExtractedFieldsStops = ExtractedStop[] | null;

/**
 * IATA code.
 */
export type ExtractedFieldsAirport = string | null;

export type ExtractedFieldsTerminal = string | null;

export type ExtractedFieldsFlightNo = string | null;

export type ExtractedFieldsFlightAt = string | null;

export type ExtractedFieldsPassengerName = string | null;

/**
 * E.164.
 */
export type ExtractedFieldsPassengerPhone = string | null;

export type ExtractedFieldsPaxCount = number | null;

export type ExtractedFieldsLuggageCount = number | null;

export type ExtractedFieldsChildSeats = number | null;

export type ExtractedFieldsVehicleType = string | null;

export type ExtractedFieldsSpecialNeeds = string | null;

export type ExtractedFieldsSignText = string | null;

export type ExtractedFieldsNotes = string | null;

export type ExtractedFieldsSourceType =
  'regular' | 'fleet' | 'agency' | 'referral' | 'dispatch_group' | 'other' | null;

export type ExtractedFieldsSourceName = string | null;

export type ExtractedFieldsFare = string | null;

export type ExtractedFieldsPassengerPayableAmount = string | null;

export type ExtractedFieldsCommissionAmount = string | null;

export type ExtractedFieldsAmountPaid = string | null;

export type ExtractedFieldsPaymentMethod = 'cash' | 'transfer' | 'card' | 'platform' | 'other' | null;

/**
 * This order's lines of the message.
 */
export type ExtractedFieldsOrderText = string | null;

/**
 * Values keyed as in Trip. At most one of `pickupAt` and `pickupDate` is present.
 */
export interface ExtractedFields {
  pickupAt?: ExtractedFieldsPickupAt;
  pickupDate?: ExtractedFieldsPickupDate;
  dropoffAt?: ExtractedFieldsDropoffAt;
  direction?: ExtractedFieldsDirection;
  originText?: ExtractedFieldsOriginText;
  originLat?: ExtractedFieldsOriginLat;
  originLng?: ExtractedFieldsOriginLng;
  destText?: ExtractedFieldsDestText;
  destLat?: ExtractedFieldsDestLat;
  destLng?: ExtractedFieldsDestLng;
  stops?: ExtractedFieldsStops;
  /** IATA code. */
  airport?: ExtractedFieldsAirport;
  terminal?: ExtractedFieldsTerminal;
  flightNo?: ExtractedFieldsFlightNo;
  flightAt?: ExtractedFieldsFlightAt;
  passengerName?: ExtractedFieldsPassengerName;
  /** E.164. */
  passengerPhone?: ExtractedFieldsPassengerPhone;
  paxCount?: ExtractedFieldsPaxCount;
  luggageCount?: ExtractedFieldsLuggageCount;
  childSeats?: ExtractedFieldsChildSeats;
  vehicleType?: ExtractedFieldsVehicleType;
  specialNeeds?: ExtractedFieldsSpecialNeeds;
  signText?: ExtractedFieldsSignText;
  notes?: ExtractedFieldsNotes;
  sourceType?: ExtractedFieldsSourceType;
  sourceName?: ExtractedFieldsSourceName;
  fare?: ExtractedFieldsFare;
  passengerPayableAmount?: ExtractedFieldsPassengerPayableAmount;
  commissionAmount?: ExtractedFieldsCommissionAmount;
  amountPaid?: ExtractedFieldsAmountPaid;
  paymentMethod?: ExtractedFieldsPaymentMethod;
  /** This order's lines of the message. */
  orderText?: ExtractedFieldsOrderText;
}

export type ExtractedOrderConfidence = { [key: string]: number };

export type ExtractedOrderIntent = (typeof ExtractedOrderIntent)[keyof typeof ExtractedOrderIntent];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ExtractedOrderIntent = {
  create: 'create',
  update: 'update',
  cancel: 'cancel',
} as const;

export type ExtractedOrderTimeShift = TimeShift | null;

/**
 * `pickupDate` marks the written date and `pickupAt` the written time.
 */
export type ExtractedOrderSpans = { [key: string]: TextSpan };

/**
 * Has an entry for each field with confidence below 0.8.
 */
export type ExtractedOrderHints = { [key: string]: Hint };

/**
 * One order. The keys of `confidence`, `spans` and `hints` are JSON keys of `extracted`.
 */
export interface ExtractedOrder {
  extracted: ExtractedFields;
  confidence: ExtractedOrderConfidence;
  intent: ExtractedOrderIntent;
  matchFields: MatchFields;
  timeShift?: ExtractedOrderTimeShift;
  /** `pickupDate` marks the written date and `pickupAt` the written time. */
  spans: ExtractedOrderSpans;
  /** Has an entry for each field with confidence below 0.8. */
  hints: ExtractedOrderHints;
}

export type ExtractedStopLat = number | null;

export type ExtractedStopLng = number | null;

export interface ExtractedStop {
  text: string;
  lat?: ExtractedStopLat;
  lng?: ExtractedStopLng;
}

export type HintReasonCode = (typeof HintReasonCode)[keyof typeof HintReasonCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HintReasonCode = {
  inferred: 'inferred',
  conflicting_values: 'conflicting_values',
  half_day_guessed: 'half_day_guessed',
  date_order_guessed: 'date_order_guessed',
  date_rolled_over: 'date_rolled_over',
  date_in_past: 'date_in_past',
  clock_change: 'clock_change',
  foreign_currency: 'foreign_currency',
  weekday_mismatch: 'weekday_mismatch',
  speech_recognition: 'speech_recognition',
  text_recognition: 'text_recognition',
  unsupported_by_text: 'unsupported_by_text',
} as const;

/**
 * The next most likely value, in the field's JSON format.
 */
export type HintAlternativeValue = string | null;

export interface Hint {
  reasonCode: HintReasonCode;
  /** The next most likely value, in the field's JSON format. */
  alternativeValue?: HintAlternativeValue;
}

export type MatchFieldsPickupAt = string | null;

export type MatchFieldsPickupDate = string | null;

export type MatchFieldsDirection = 'to_airport' | 'from_airport' | 'charter' | 'other' | null;

export type MatchFieldsFlightNo = string | null;

export type MatchFieldsPassengerName = string | null;

export type MatchFieldsPassengerPhone = string | null;

/**
 * Values that identify the existing trip of an update or a cancellation.
 */
export interface MatchFields {
  pickupAt?: MatchFieldsPickupAt;
  pickupDate?: MatchFieldsPickupDate;
  direction?: MatchFieldsDirection;
  flightNo?: MatchFieldsFlightNo;
  passengerName?: MatchFieldsPassengerName;
  passengerPhone?: MatchFieldsPassengerPhone;
}

export type OptionalCoordinatesLat = number | null;

export type OptionalCoordinatesLng = number | null;

export interface OptionalCoordinates {
  lat?: OptionalCoordinatesLat;
  lng?: OptionalCoordinatesLng;
}

/**
 * Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`.
 */
export type PassengerFieldTimestamps = { [key: string]: number };

export type PassengerCreatedAt = string | null;

export type PassengerName = string | null;

export type PassengerPhone = string | null;

export type PassengerNotes = string | null;

export type PassengerMergedIntoId = string | null;

export interface Passenger {
  id: string;
  updatedAt: string;
  /** Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`. */
  fieldTimestamps: PassengerFieldTimestamps;
  createdAt?: PassengerCreatedAt;
  name?: PassengerName;
  phone?: PassengerPhone;
  notes?: PassengerNotes;
  mergedIntoId?: PassengerMergedIntoId;
}

export type PassengerChangeFieldTimestampsAnyOf = { [key: string]: number };

/**
 * Only when uploading a pulled record again after `cursor_reset`.
 */
export type PassengerChangeFieldTimestamps = PassengerChangeFieldTimestampsAnyOf | null;

export type PassengerChangeDeletedAt = string | null;

export type PassengerChangeCreatedAt = string | null;

export type PassengerChangeName = string | null;

export type PassengerChangePhone = string | null;

export type PassengerChangeNotes = string | null;

export type PassengerChangeMergedIntoId = string | null;

/**
 * A partial passenger: an absent key is unchanged, and null clears the field.
 */
export interface PassengerChange {
  id: string;
  updatedAt: string;
  /** Only when uploading a pulled record again after `cursor_reset`. */
  fieldTimestamps?: PassengerChangeFieldTimestamps;
  deletedAt?: PassengerChangeDeletedAt;
  createdAt?: PassengerChangeCreatedAt;
  name?: PassengerChangeName;
  phone?: PassengerChangePhone;
  notes?: PassengerChangeNotes;
  mergedIntoId?: PassengerChangeMergedIntoId;
}

export type Payer = (typeof Payer)[keyof typeof Payer];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Payer = {
  passenger: 'passenger',
  source: 'source',
} as const;

export type PaymentMethod = (typeof PaymentMethod)[keyof typeof PaymentMethod];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PaymentMethod = {
  cash: 'cash',
  transfer: 'transfer',
  card: 'card',
  platform: 'platform',
  other: 'other',
} as const;

/**
 * `district`, `city` and `street` are the centre of an area; the other kinds are exact points.
 */
export type PlaceKind = (typeof PlaceKind)[keyof typeof PlaceKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PlaceKind = {
  airport: 'airport',
  terminal: 'terminal',
  station: 'station',
  port: 'port',
  sight: 'sight',
  hotel: 'hotel',
  address: 'address',
  street: 'street',
  district: 'district',
  city: 'city',
} as const;

/**
 * An airport's IATA code, or the known place in which the typed address lies.
 */
export type PlaceSuggestionDetail = string | null;

/**
 * A terminal as stored on a trip, such as 2.
 */
export type PlaceSuggestionTerminal = string | null;

export interface PlaceSuggestion {
  text: string;
  lat: number;
  lng: number;
  kind: PlaceKind;
  /** An airport's IATA code, or the known place in which the typed address lies. */
  detail: PlaceSuggestionDetail;
  /** A terminal as stored on a trip, such as 2. */
  terminal?: PlaceSuggestionTerminal;
}

export interface PlacesResponse {
  places: PlaceSuggestion[];
}

export type ProviderSignInRequestProvider =
  (typeof ProviderSignInRequestProvider)[keyof typeof ProviderSignInRequestProvider];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProviderSignInRequestProvider = {
  google: 'google',
  apple: 'apple',
} as const;

export interface ProviderSignInRequest {
  provider: ProviderSignInRequestProvider;
  /**
   * @minLength 1
   * @maxLength 8192
   */
  idToken: string;
  /**
   * The random string whose hex SHA-256 digest was sent to the provider as the nonce.
   * @minLength 16
   * @maxLength 256
   */
  nonce: string;
}

export interface PullResponse {
  trips: Trip[];
  passengers: Passenger[];
  sources: Source[];
  settings: Settings[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
}

/**
 * At most 200 changes and deleted ids in total. Each change is accepted or rejected on its own.
 */
export interface PushRequest {
  /** @maxItems 200 */
  trips?: TripChange[];
  /** @maxItems 200 */
  passengers?: PassengerChange[];
  /** @maxItems 200 */
  sources?: SourceChange[];
  /** @maxItems 200 */
  settings?: SettingsChange[];
  /** @maxItems 200 */
  deletedIds?: string[];
}

export interface PushResponse {
  rejectedChanges: RejectedChange[];
  serverTime: string;
}

export interface RefreshResponse {
  token: string;
}

/**
 * `held_back` marks a change that follows a rejected change of the same record.
 */
export type RejectedChangeCode = (typeof RejectedChangeCode)[keyof typeof RejectedChangeCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RejectedChangeCode = {
  invalid_value: 'invalid_value',
  unknown_field: 'unknown_field',
  held_back: 'held_back',
} as const;

export type RejectedChangeField = string | null;

export interface RejectedChange {
  id: string;
  updatedAt: string;
  /** `held_back` marks a change that follows a rejected change of the same record. */
  code: RejectedChangeCode;
  field: RejectedChangeField;
}

export type RouteEndpointLat = number | null;

export type RouteEndpointLng = number | null;

export type RouteEndpointText = string | null;

/**
 * An address, coordinates, or both. The coordinates take precedence; the text identifies the place.
 */
export interface RouteEndpoint {
  lat?: RouteEndpointLat;
  lng?: RouteEndpointLng;
  text?: RouteEndpointText;
}

/**
 * The driver's home base, which decides between places of the same name.
 */
export type RouteRequestNear = OptionalCoordinates | null;

export interface RouteRequest {
  origin: RouteEndpoint;
  dest: RouteEndpoint;
  /** The driver's home base, which decides between places of the same name. */
  near?: RouteRequestNear;
}

export interface RouteResponse {
  km: number;
  durationMin: number;
  isApproximate: boolean;
  /** True if both ends have the same text or are the same terminal. */
  isSamePlace: boolean;
}

/**
 * Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`.
 */
export type SettingsFieldTimestamps = { [key: string]: number };

export type SettingsCreatedAt = string | null;

export type SettingsCostPerKm = string | null;

export type SettingsBufferMin = number | null;

export type SettingsCurrency = string | null;

export type SettingsHomeText = string | null;

export type SettingsHomeLat = number | null;

export type SettingsHomeLng = number | null;

export type SettingsReminderMin = number | null;

export type SettingsAirportWaitMin = number | null;

export type SettingsCheckInLeadMin = number | null;

export interface Settings {
  id: string;
  updatedAt: string;
  /** Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`. */
  fieldTimestamps: SettingsFieldTimestamps;
  createdAt?: SettingsCreatedAt;
  costPerKm?: SettingsCostPerKm;
  bufferMin?: SettingsBufferMin;
  currency?: SettingsCurrency;
  homeText?: SettingsHomeText;
  homeLat?: SettingsHomeLat;
  homeLng?: SettingsHomeLng;
  reminderMin?: SettingsReminderMin;
  airportWaitMin?: SettingsAirportWaitMin;
  checkInLeadMin?: SettingsCheckInLeadMin;
}

export type SettingsChangeFieldTimestampsAnyOf = { [key: string]: number };

/**
 * Only when uploading a pulled record again after `cursor_reset`.
 */
export type SettingsChangeFieldTimestamps = SettingsChangeFieldTimestampsAnyOf | null;

export type SettingsChangeCreatedAt = string | null;

export type SettingsChangeCostPerKm = string | null;

export type SettingsChangeBufferMin = number | null;

export type SettingsChangeCurrency = string | null;

export type SettingsChangeHomeText = string | null;

export type SettingsChangeHomeLat = number | null;

export type SettingsChangeHomeLng = number | null;

export type SettingsChangeReminderMin = number | null;

export type SettingsChangeAirportWaitMin = number | null;

export type SettingsChangeCheckInLeadMin = number | null;

/**
 * Partial settings, whose id is the account id.
 */
export interface SettingsChange {
  id: string;
  updatedAt: string;
  /** Only when uploading a pulled record again after `cursor_reset`. */
  fieldTimestamps?: SettingsChangeFieldTimestamps;
  createdAt?: SettingsChangeCreatedAt;
  costPerKm?: SettingsChangeCostPerKm;
  bufferMin?: SettingsChangeBufferMin;
  currency?: SettingsChangeCurrency;
  homeText?: SettingsChangeHomeText;
  homeLat?: SettingsChangeHomeLat;
  homeLng?: SettingsChangeHomeLng;
  reminderMin?: SettingsChangeReminderMin;
  airportWaitMin?: SettingsChangeAirportWaitMin;
  checkInLeadMin?: SettingsChangeCheckInLeadMin;
}

export interface SignInResponse {
  token: string;
  accountId: string;
  email: string;
}

/**
 * Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`.
 */
export type SourceFieldTimestamps = { [key: string]: number };

export type SourceCreatedAt = string | null;

export type SourceName = string | null;

export type SourceTypeProperty = SourceType | null;

export type SourcePhone = string | null;

export type SourcePayer = Payer | null;

export type SourceCommissionPercent = number | null;

export type SourceCommissionAmount = string | null;

export type SourcePaymentMethod = PaymentMethod | null;

export type SourceNotes = string | null;

export type SourceIsArchived = boolean | null;

export type SourceMergedIntoId = string | null;

export interface Source {
  id: string;
  updatedAt: string;
  /** Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`. */
  fieldTimestamps: SourceFieldTimestamps;
  createdAt?: SourceCreatedAt;
  name?: SourceName;
  type?: SourceTypeProperty;
  phone?: SourcePhone;
  payer?: SourcePayer;
  commissionPercent?: SourceCommissionPercent;
  commissionAmount?: SourceCommissionAmount;
  paymentMethod?: SourcePaymentMethod;
  notes?: SourceNotes;
  isArchived?: SourceIsArchived;
  mergedIntoId?: SourceMergedIntoId;
}

export type SourceChangeFieldTimestampsAnyOf = { [key: string]: number };

/**
 * Only when uploading a pulled record again after `cursor_reset`.
 */
export type SourceChangeFieldTimestamps = SourceChangeFieldTimestampsAnyOf | null;

export type SourceChangeDeletedAt = string | null;

export type SourceChangeCreatedAt = string | null;

export type SourceChangeName = string | null;

export type SourceChangeType = SourceType | null;

export type SourceChangePhone = string | null;

export type SourceChangePayer = Payer | null;

export type SourceChangeCommissionPercent = number | null;

export type SourceChangeCommissionAmount = string | null;

export type SourceChangePaymentMethod = PaymentMethod | null;

export type SourceChangeNotes = string | null;

export type SourceChangeIsArchived = boolean | null;

export type SourceChangeMergedIntoId = string | null;

/**
 * A partial source: an absent key is unchanged, and null clears the field.
 */
export interface SourceChange {
  id: string;
  updatedAt: string;
  /** Only when uploading a pulled record again after `cursor_reset`. */
  fieldTimestamps?: SourceChangeFieldTimestamps;
  deletedAt?: SourceChangeDeletedAt;
  createdAt?: SourceChangeCreatedAt;
  name?: SourceChangeName;
  type?: SourceChangeType;
  phone?: SourceChangePhone;
  payer?: SourceChangePayer;
  commissionPercent?: SourceChangeCommissionPercent;
  commissionAmount?: SourceChangeCommissionAmount;
  paymentMethod?: SourceChangePaymentMethod;
  notes?: SourceChangeNotes;
  isArchived?: SourceChangeIsArchived;
  mergedIntoId?: SourceChangeMergedIntoId;
}

export type SourceType = (typeof SourceType)[keyof typeof SourceType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SourceType = {
  regular: 'regular',
  fleet: 'fleet',
  agency: 'agency',
  referral: 'referral',
  dispatch_group: 'dispatch_group',
  other: 'other',
} as const;

export type StopLat = number | null;

export type StopLng = number | null;

export interface Stop {
  /** @maxLength 1000 */
  text: string;
  lat?: StopLat;
  lng?: StopLng;
}

/**
 * A half-open range of the response's `text`, in UTF-16 code units.
 */
export interface TextSpan {
  /** @minimum 0 */
  start: number;
  /** @minimum 0 */
  end: number;
}

export type TimeShiftField = (typeof TimeShiftField)[keyof typeof TimeShiftField];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeShiftField = {
  pickupAt: 'pickupAt',
  flightAt: 'flightAt',
} as const;

/**
 * An update that moves a time without stating it: "one hour later".
 */
export interface TimeShift {
  field: TimeShiftField;
  /** Negative if the new time is earlier. */
  minutes: number;
}

/**
 * Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`.
 */
export type TripFieldTimestamps = { [key: string]: number };

export type TripCreatedAt = string | null;

export type TripStatusProperty = TripStatus | null;

export type TripPickupAt = string | null;

/**
 * The pick-up day while the time is unknown.
 */
export type TripPickupDate = string | null;

export type TripDropoffAt = string | null;

export type TripEstDurationMin = number | null;

export type TripDirectionProperty = TripDirection | null;

export type TripOriginText = string | null;

export type TripOriginLat = number | null;

export type TripOriginLng = number | null;

export type TripDestText = string | null;

export type TripDestLat = number | null;

export type TripDestLng = number | null;

export type TripStops = Stop[] | null;

export type TripEstKm = number | null;

export type TripActualKm = number | null;

export type TripAirport = string | null;

export type TripTerminal = string | null;

export type TripFlightNo = string | null;

/**
 * The landing or departure time.
 */
export type TripFlightAt = string | null;

export type TripPassengerId = string | null;

export type TripPaxCount = number | null;

export type TripLuggageCount = number | null;

export type TripChildSeats = number | null;

export type TripVehicleType = string | null;

export type TripSpecialNeeds = string | null;

export type TripSignText = string | null;

export type TripNotes = string | null;

export type TripSourceId = string | null;

export type TripSourceType = SourceType | null;

export type TripSourceName = string | null;

export type TripFare = string | null;

export type TripCosts = string | null;

export type TripAmountPaid = string | null;

export type TripPaymentMethod = PaymentMethod | null;

/**
 * What the driver collects from the passenger; null means the whole fare.
 */
export type TripPassengerPayableAmount = string | null;

/**
 * What the driver owes the source.
 */
export type TripCommissionAmount = string | null;

export type TripCommissionPaidAmount = string | null;

export type TripCancellationFee = string | null;

export type TripCaptureId = string | null;

export type TripOrderText = string | null;

export interface Trip {
  id: string;
  updatedAt: string;
  /** Opaque. Keep it with the pulled copy, for the upload that follows `cursor_reset`. */
  fieldTimestamps: TripFieldTimestamps;
  createdAt?: TripCreatedAt;
  status?: TripStatusProperty;
  pickupAt?: TripPickupAt;
  /** The pick-up day while the time is unknown. */
  pickupDate?: TripPickupDate;
  dropoffAt?: TripDropoffAt;
  estDurationMin?: TripEstDurationMin;
  direction?: TripDirectionProperty;
  originText?: TripOriginText;
  originLat?: TripOriginLat;
  originLng?: TripOriginLng;
  destText?: TripDestText;
  destLat?: TripDestLat;
  destLng?: TripDestLng;
  stops?: TripStops;
  estKm?: TripEstKm;
  actualKm?: TripActualKm;
  airport?: TripAirport;
  terminal?: TripTerminal;
  flightNo?: TripFlightNo;
  /** The landing or departure time. */
  flightAt?: TripFlightAt;
  passengerId?: TripPassengerId;
  paxCount?: TripPaxCount;
  luggageCount?: TripLuggageCount;
  childSeats?: TripChildSeats;
  vehicleType?: TripVehicleType;
  specialNeeds?: TripSpecialNeeds;
  signText?: TripSignText;
  notes?: TripNotes;
  sourceId?: TripSourceId;
  sourceType?: TripSourceType;
  sourceName?: TripSourceName;
  fare?: TripFare;
  costs?: TripCosts;
  amountPaid?: TripAmountPaid;
  paymentMethod?: TripPaymentMethod;
  /** What the driver collects from the passenger; null means the whole fare. */
  passengerPayableAmount?: TripPassengerPayableAmount;
  /** What the driver owes the source. */
  commissionAmount?: TripCommissionAmount;
  commissionPaidAmount?: TripCommissionPaidAmount;
  cancellationFee?: TripCancellationFee;
  captureId?: TripCaptureId;
  orderText?: TripOrderText;
}

export type TripChangeFieldTimestampsAnyOf = { [key: string]: number };

/**
 * Only when uploading a pulled record again after `cursor_reset`.
 */
export type TripChangeFieldTimestamps = TripChangeFieldTimestampsAnyOf | null;

export type TripChangeDeletedAt = string | null;

export type TripChangeCreatedAt = string | null;

export type TripChangeStatus = TripStatus | null;

export type TripChangePickupAt = string | null;

/**
 * The pick-up day while the time is unknown.
 */
export type TripChangePickupDate = string | null;

export type TripChangeDropoffAt = string | null;

export type TripChangeEstDurationMin = number | null;

export type TripChangeDirection = TripDirection | null;

export type TripChangeOriginText = string | null;

export type TripChangeOriginLat = number | null;

export type TripChangeOriginLng = number | null;

export type TripChangeDestText = string | null;

export type TripChangeDestLat = number | null;

export type TripChangeDestLng = number | null;

export type TripChangeStops = Stop[] | null;

export type TripChangeEstKm = number | null;

export type TripChangeActualKm = number | null;

export type TripChangeAirport = string | null;

export type TripChangeTerminal = string | null;

export type TripChangeFlightNo = string | null;

/**
 * The landing or departure time.
 */
export type TripChangeFlightAt = string | null;

export type TripChangePassengerId = string | null;

export type TripChangePaxCount = number | null;

export type TripChangeLuggageCount = number | null;

export type TripChangeChildSeats = number | null;

export type TripChangeVehicleType = string | null;

export type TripChangeSpecialNeeds = string | null;

export type TripChangeSignText = string | null;

export type TripChangeNotes = string | null;

export type TripChangeSourceId = string | null;

export type TripChangeSourceType = SourceType | null;

export type TripChangeSourceName = string | null;

export type TripChangeFare = string | null;

export type TripChangeCosts = string | null;

export type TripChangeAmountPaid = string | null;

export type TripChangePaymentMethod = PaymentMethod | null;

/**
 * What the driver collects from the passenger; null means the whole fare.
 */
export type TripChangePassengerPayableAmount = string | null;

/**
 * What the driver owes the source.
 */
export type TripChangeCommissionAmount = string | null;

export type TripChangeCommissionPaidAmount = string | null;

export type TripChangeCancellationFee = string | null;

export type TripChangeCaptureId = string | null;

export type TripChangeOrderText = string | null;

/**
 * A partial trip: an absent key is unchanged, and null clears the field.
 */
export interface TripChange {
  id: string;
  updatedAt: string;
  /** Only when uploading a pulled record again after `cursor_reset`. */
  fieldTimestamps?: TripChangeFieldTimestamps;
  deletedAt?: TripChangeDeletedAt;
  createdAt?: TripChangeCreatedAt;
  status?: TripChangeStatus;
  pickupAt?: TripChangePickupAt;
  /** The pick-up day while the time is unknown. */
  pickupDate?: TripChangePickupDate;
  dropoffAt?: TripChangeDropoffAt;
  estDurationMin?: TripChangeEstDurationMin;
  direction?: TripChangeDirection;
  originText?: TripChangeOriginText;
  originLat?: TripChangeOriginLat;
  originLng?: TripChangeOriginLng;
  destText?: TripChangeDestText;
  destLat?: TripChangeDestLat;
  destLng?: TripChangeDestLng;
  stops?: TripChangeStops;
  estKm?: TripChangeEstKm;
  actualKm?: TripChangeActualKm;
  airport?: TripChangeAirport;
  terminal?: TripChangeTerminal;
  flightNo?: TripChangeFlightNo;
  /** The landing or departure time. */
  flightAt?: TripChangeFlightAt;
  passengerId?: TripChangePassengerId;
  paxCount?: TripChangePaxCount;
  luggageCount?: TripChangeLuggageCount;
  childSeats?: TripChangeChildSeats;
  vehicleType?: TripChangeVehicleType;
  specialNeeds?: TripChangeSpecialNeeds;
  signText?: TripChangeSignText;
  notes?: TripChangeNotes;
  sourceId?: TripChangeSourceId;
  sourceType?: TripChangeSourceType;
  sourceName?: TripChangeSourceName;
  fare?: TripChangeFare;
  costs?: TripChangeCosts;
  amountPaid?: TripChangeAmountPaid;
  paymentMethod?: TripChangePaymentMethod;
  /** What the driver collects from the passenger; null means the whole fare. */
  passengerPayableAmount?: TripChangePassengerPayableAmount;
  /** What the driver owes the source. */
  commissionAmount?: TripChangeCommissionAmount;
  commissionPaidAmount?: TripChangeCommissionPaidAmount;
  cancellationFee?: TripChangeCancellationFee;
  captureId?: TripChangeCaptureId;
  orderText?: TripChangeOrderText;
}

export type TripDirection = (typeof TripDirection)[keyof typeof TripDirection];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TripDirection = {
  to_airport: 'to_airport',
  from_airport: 'from_airport',
  charter: 'charter',
  other: 'other',
} as const;

export type TripStatus = (typeof TripStatus)[keyof typeof TripStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TripStatus = {
  pending: 'pending',
  confirmed: 'confirmed',
  in_progress: 'in_progress',
  completed: 'completed',
  cancelled: 'cancelled',
} as const;

export type SearchPlacesParams = {
  lat?: number | null;
  lng?: number | null;
  /**
   * @maxLength 500
   */
  q: string;
  /**
   * @maxLength 35
   */
  locale?: string;
};

export type PullChangesParams = {
  /**
   * The last cursor; absent at first.
   * @maxLength 100
   */
  since?: string;
};

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Answers 422 with the code `place_not_found` (`fields` names the end) or `no_road`.
 * @summary Compute the driving distance and time.
 */
export const computeRoute = (
  routeRequest: RouteRequest,
  options?: SecondParameter<typeof sendRequest<RouteResponse>>,
) => {
  return sendRequest<RouteResponse>(
    { url: `/route`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: routeRequest },
    options,
  );
};

/**
 * @summary Suggest places for a partly typed address.
 */
export const searchPlaces = (
  params: SearchPlacesParams,
  options?: SecondParameter<typeof sendRequest<PlacesResponse>>,
) => {
  return sendRequest<PlacesResponse>({ url: `/places`, method: 'GET', params }, options);
};

/**
 * @summary Read the orders in a text, an image or a recording
 */
export const extractOrders = (
  extractRequest: ExtractRequest,
  options?: SecondParameter<typeof sendRequest<ExtractResponse>>,
) => {
  const formData = new FormData();
  if (extractRequest.text !== undefined) {
    formData.append(`text`, extractRequest.text);
  }
  if (extractRequest.image !== undefined) {
    formData.append(`image`, extractRequest.image);
  }
  if (extractRequest.audio !== undefined) {
    formData.append(`audio`, extractRequest.audio);
  }
  formData.append(`timeZone`, extractRequest.timeZone);
  if (extractRequest.locale !== undefined) {
    formData.append(`locale`, extractRequest.locale);
  }
  if (extractRequest.capturedAt !== undefined) {
    formData.append(`capturedAt`, extractRequest.capturedAt);
  }

  return sendRequest<ExtractResponse>(
    { url: `/extract`, method: 'POST', headers: { 'Content-Type': 'multipart/form-data' }, data: formData },
    options,
  );
};

/**
 * @summary Delete the account and all of its data
 */
export const deleteAccount = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/account`, method: 'DELETE' }, options);
};

/**
 * @summary Apply queued changes
 */
export const pushChanges = (
  pushRequest: PushRequest,
  options?: SecondParameter<typeof sendRequest<PushResponse>>,
) => {
  return sendRequest<PushResponse>(
    { url: `/sync/push`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: pushRequest },
    options,
  );
};

/**
 * @summary Read up to 500 records and deleted ids that changed after a cursor
 */
export const pullChanges = (
  params?: PullChangesParams,
  options?: SecondParameter<typeof sendRequest<PullResponse>>,
) => {
  return sendRequest<PullResponse>({ url: `/sync/pull`, method: 'GET', params }, options);
};

/**
 * @summary Exchange a Google or Apple ID token for a session
 */
export const signInWithProvider = (
  providerSignInRequest: ProviderSignInRequest,
  options?: SecondParameter<typeof sendRequest<SignInResponse>>,
) => {
  return sendRequest<SignInResponse>(
    {
      url: `/auth/social`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: providerSignInRequest,
    },
    options,
  );
};

/**
 * @summary Extend the session by 90 days
 */
export const refreshSession = (options?: SecondParameter<typeof sendRequest<RefreshResponse>>) => {
  return sendRequest<RefreshResponse>({ url: `/auth/refresh`, method: 'POST' }, options);
};

/**
 * @summary End the session
 */
export const signOut = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/auth/sign-out`, method: 'POST' }, options);
};

/**
 * @summary Exchange an emailed code for a session
 */
export const verifyCode = (
  codeSignInRequest: CodeSignInRequest,
  options?: SecondParameter<typeof sendRequest<SignInResponse>>,
) => {
  return sendRequest<SignInResponse>(
    {
      url: `/auth/code/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeSignInRequest,
    },
    options,
  );
};

/**
 * @summary Email a sign-in code
 */
export const requestCode = (
  codeRequest: CodeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/code/request`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeRequest,
    },
    options,
  );
};

export type ComputeRouteResult = NonNullable<Awaited<ReturnType<typeof computeRoute>>>;
export type SearchPlacesResult = NonNullable<Awaited<ReturnType<typeof searchPlaces>>>;
export type ExtractOrdersResult = NonNullable<Awaited<ReturnType<typeof extractOrders>>>;
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type PushChangesResult = NonNullable<Awaited<ReturnType<typeof pushChanges>>>;
export type PullChangesResult = NonNullable<Awaited<ReturnType<typeof pullChanges>>>;
export type SignInWithProviderResult = NonNullable<Awaited<ReturnType<typeof signInWithProvider>>>;
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>;
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>;
export type VerifyCodeResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>;
export type RequestCodeResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>;
