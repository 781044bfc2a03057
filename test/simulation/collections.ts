import { EMPTY_TRIP_FIELDS, type Trip } from '@/entities/trip/model/trip';
import { defineCollection } from '@/shared/storage';

// The entities' own definitions import React Native, which does not load in plain Node.
export const tripCollection = defineCollection<Trip>('trips', EMPTY_TRIP_FIELDS, {
  fieldGroups: [
    ['pickupAt', 'dropoffAt'],
    ['originText', 'originLat', 'originLng'],
  ],
  getEndTime: (trip) => trip.dropoffAt,
});

export const collections = [
  tripCollection,
  defineCollection('passengers', {}),
  defineCollection('sources', {}),
  defineCollection('settings', {}),
];
