import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped: it has a role, and shows a press. */
export function Touchable({ role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
