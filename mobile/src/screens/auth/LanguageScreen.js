import { Button, Card, Screen, Text } from '../../components';
import { i18n, LANGUAGE_OPTIONS } from '../../locales';
import { useSettings } from '../../state/settings';
import { Mark } from './Mark';

/** Comes before any language is known, so it speaks both. */
export function LanguageScreen() {
  const setLanguage = useSettings((settings) => settings.setLanguage);
  const inBoth = (key) => LANGUAGE_OPTIONS.map(({ value }) => i18n.t(key, { lng: value }));
  const [title, tagline] = inBoth('app.appName');
  return (
    <Screen centred>
      <Mark title={title} tagline={tagline} />
      <Card gap="md">
        <Text variant="heading" align="center">
          {inBoth('auth.pickLanguage').join('\n')}
        </Text>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Button key={value} label={label} onPress={() => setLanguage(value)} />
        ))}
      </Card>
    </Screen>
  );
}
