import { Pressable, StyleSheet } from 'react-native';
import { shieldSpotOf } from './tapShield';

/** The base of everything that can be tapped: it has a role, and shows a press. */
export function Touchable({ role = 'button', disabled, style, onPress, ...rest }) {
  function press(event) {
    if (role === 'button') shieldSpotOf(event);
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
