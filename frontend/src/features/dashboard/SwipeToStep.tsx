import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP_DISTANCE = 60;
const DRAG_FOLLOWED = 0.3;

/** Dragging right goes back a period, as it would turn back a page. */
export function SwipeToStep({
  onStep,
  children,
}: PropsWithChildren<{ onStep(steps: number): void }>): ReactElement {
  const offset = useSharedValue(0);
  const still = useReducedMotion();
  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('period-swipe')
    // Sideways only, so that the page still scrolls and pulls to refresh.
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.set(still ? 0 : translationX * DRAG_FOLLOWED))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= STEP_DISTANCE)
        scheduleOnRN(onStep, translationX > 0 ? -1 : 1);
    })
    .onFinalize(() => offset.set(withSpring(0)));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={followFinger}>{children}</Animated.View>
    </GestureDetector>
  );
}
