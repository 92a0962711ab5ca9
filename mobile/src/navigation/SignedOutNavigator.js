import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { NewAccountScreen } from '../screens/auth/NewAccountScreen';
import { PhoneScreen } from '../screens/auth/PhoneScreen';
import { Container } from './Container';

const Stack = createNativeStackNavigator();

/** Has no links of its own, so the link that the user came by is still there after sign-in. */
export function SignedOutNavigator() {
  return (
    <Container>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Phone" component={PhoneScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="NewAccount" component={NewAccountScreen} />
      </Stack.Navigator>
    </Container>
  );
}
