import { Pressable, StyleSheet } from 'react-native';
import { shieldSpotOf } from './tapShield';

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** The base of everything that can be tapped: it has a role, and shows a press. */
export function Touchable({ role = 'button', disabled, style, onPress, ...rest }) {
  function press(event) {
    if (role === 'button') shieldSpotOf(event);
    onPress?.(event);
  }
  // A browser presses only buttons with the space bar.
  function pressOnSpace(event) {
    if (event.key !== ' ' || !TOGGLES.includes(role) || disabled) return;
    event.preventDefault();
    press(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
