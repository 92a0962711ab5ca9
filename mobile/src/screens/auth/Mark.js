import { IconDisc, Stack, Text } from '../../components';

export function Mark({ title, tagline }) {
  return (
    <Stack align="center" gap="xs">
      <IconDisc name="truck-fast" size={72} solid />
      <Text role="heading" variant="hero" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {tagline}
      </Text>
    </Stack>
  );
}
