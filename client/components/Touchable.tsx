import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 120, dampingRatio: 1 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it springs to 0.98 and dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, 0.75]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.98]) }],
  }));
  return (
    <SpringPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
