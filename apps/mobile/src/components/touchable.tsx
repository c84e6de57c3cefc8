import * as Haptics from 'expo-haptics';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
}

/** The press feedback of every control. */
export function Touchable({ style, onPress, role = 'button', ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
