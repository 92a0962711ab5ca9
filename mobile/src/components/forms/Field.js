import { errorText } from '../../format';
import { Text } from '../basics/Text';
import { IconLine } from '../display/Row';
import { Stack } from '../layout/Stack';

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, remedy, grow, children }) {
  return (
    <Stack gap="xs" grow={grow}>
      {label ? <Text tone="muted">{label}</Text> : null}
      {children}
      {error && (
        <IconLine icon="alert-circle-outline" tone="red" role="alert">
          {errorText(error)}
        </IconLine>
      )}
      {remedy}
      {hint && !error ? (
        <Text variant="meta" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
