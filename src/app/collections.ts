import { captureCollection } from '@/entities/capture';
import { passengerCollection } from '@/entities/passenger';
import { routeCollection } from '@/entities/route';
import { settingsCollection } from '@/entities/settings';
import { sourceCollection } from '@/entities/source';
import { tripCollection } from '@/entities/trip';

export const collections = [
  tripCollection,
  passengerCollection,
  sourceCollection,
  settingsCollection,
  routeCollection,
  captureCollection,
];
