/**
 * @jest-environment ./test/time-zone-environment.js
 * @time-zone Europe/London
 */
import { definePickupRangeProperty } from '@test/pickup-range-property';

describe.each(['2027-03-28', '2027-10-31'])('when the clocks change on %s', (day) =>
  definePickupRangeProperty(day),
);
