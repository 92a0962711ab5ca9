import { awaitedCode } from '../services/signIn';
import { Container } from './Container';
import { componentOf } from './screenComponents';
import { Stack } from './Stack';

const SCREENS = ['Phone', 'Code', 'NewAccount'].map((name) => (
  <Stack.Screen key={name} name={name} component={componentOf('auth', name)} />
));

/** A cheap phone closes the app while its owner reads the SMS, so it reopens at the code. */
function resumedState() {
  const params = awaitedCode();
  return params ? { routes: [{ name: 'Phone' }, { name: 'Code', params }] } : undefined;
}

/** Has no links of its own, so the link that the user came by is still there after sign-in. */
export function SignedOutNavigator() {
  return (
    <Container initialState={resumedState()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{SCREENS}</Stack.Navigator>
    </Container>
  );
}
