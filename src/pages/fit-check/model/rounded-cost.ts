import { estimateCost } from '@/entities/trip';

const HUNDREDTHS_PER_UNIT = 100;
/** From one unit per kilometre on, a fraction of a unit is far below the error of the distance. */
const MIN_ROUNDED_COST_PER_KM = HUNDREDTHS_PER_UNIT;

export function estimateRoundedCost(distanceKm: number, costPerKm: number, tolls: number): number {
  const cost = estimateCost(distanceKm, costPerKm, tolls);
  return costPerKm < MIN_ROUNDED_COST_PER_KM
    ? cost
    : Math.round(cost / HUNDREDTHS_PER_UNIT) * HUNDREDTHS_PER_UNIT;
}
