import { Stack } from '@/navigation/stack';
import { PaymentMethodsScreen } from '../screens/PaymentMethodsScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    PaymentMethods: undefined;
  }
}

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
  </Stack.Group>
);
