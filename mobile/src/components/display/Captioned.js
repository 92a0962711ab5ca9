import { View } from 'react-native';
import { Text } from '../basics/Text';

/** A `title` with an optional `hint` and `meta` line beneath it. Other props are the title's. */
export function Captioned({ title, hint, meta, style, ...titleProps }) {
  return (
    <View style={style}>
      <Text {...titleProps}>{title}</Text>
      {hint ? <Text tone="muted">{hint}</Text> : null}
      {meta ? (
        <Text variant="meta" tone="muted">
          {meta}
        </Text>
      ) : null}
    </View>
  );
}
