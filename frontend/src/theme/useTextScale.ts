import { useWindowDimensions } from 'react-native';
import { TEXT_ZOOM } from './textSizing';

/** How much larger than usual the user's text is, for layouts that must make room. */
export function useTextScale(): number {
  return TEXT_ZOOM * useWindowDimensions().fontScale;
}
