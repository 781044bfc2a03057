import type { DayKey } from '@/shared/lib/time';

import type { DayNet } from './earnings';

const PLOT_HEIGHT = 92;
const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 26;
/** The space above the plot for the selected bar's label. */
export const VALUE_HEIGHT = 22;
export const CHART_HEIGHT = VALUE_HEIGHT + PLOT_HEIGHT + EMPTY_BAR_HEIGHT;

export interface Bar extends DayNet {
  centerX: number;
  y: number;
  height: number;
}

/** `baselineY` is null unless a day has a loss. */
export function layOutBars(days: readonly DayNet[], width: number) {
  const highestNet = Math.max(0, ...days.map(({ net }) => net));
  const lowestNet = Math.min(0, ...days.map(({ net }) => net));
  const scale = PLOT_HEIGHT / (highestNet - lowestNet || 1);
  const baselineY = VALUE_HEIGHT + PLOT_HEIGHT + lowestNet * scale;
  const slotWidth = width / days.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const bars = days.map(({ day, net }, index): Bar => {
    const height = Math.max(Math.abs(net) * scale, EMPTY_BAR_HEIGHT);
    return {
      day,
      net,
      centerX: (index + 0.5) * slotWidth,
      y: net < 0 ? baselineY : baselineY - height,
      height,
    };
  });
  return { bars, barWidth, baselineY: lowestNet < 0 ? baselineY : null };
}

export function findBestDay(days: readonly DayNet[]): DayKey | undefined {
  const best = days.reduce((highest, candidate) => (candidate.net > highest.net ? candidate : highest));
  return best.net > 0 ? best.day : undefined;
}
