import { useWindowDimensions } from 'react-native';

const WINDOW_SHARE = 0.4;
const MIN_HEIGHT = 160;

/** The height of the text input and the image preview, which leaves the buttons under them in view. */
export function usePanelHeight(): number {
  return Math.max(Math.round(useWindowDimensions().height * WINDOW_SHARE), MIN_HEIGHT);
}
