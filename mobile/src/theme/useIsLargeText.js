import { useFontScale } from '../platform/textSize';

const MOST_USUAL_SCALE = 1.2;

/** True when the user's text is so large that what stands side by side should be stacked. */
export const useIsLargeText = () => useFontScale() > MOST_USUAL_SCALE;
