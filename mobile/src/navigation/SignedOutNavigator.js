import { CodeScreen } from '../screens/auth/CodeScreen';
import { NewAccountScreen } from '../screens/auth/NewAccountScreen';
import { PhoneScreen } from '../screens/auth/PhoneScreen';
import { awaitedCode } from '../services/signIn';
import { Container } from './Container';
import { Stack } from './Stack';

/** A cheap phone closes the app while its owner reads the SMS, so it reopens at the code. */
function resumedState() {
  const params = awaitedCode();
  return params ? { routes: [{ name: 'Phone' }, { name: 'Code', params }] } : undefined;
}

/** Has no links of its own, so the link that the user came by is still there after sign-in. */
export function SignedOutNavigator() {
  return (
    <Container initialState={resumedState()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Phone" component={PhoneScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="NewAccount" component={NewAccountScreen} />
      </Stack.Navigator>
    </Container>
  );
}
