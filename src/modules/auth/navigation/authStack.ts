import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

type AuthParams = {
  SignIn: undefined;
  /** Both start from whatever was typed on the sign-in screen. */
  SignUp: { email: string };
  ResetPassword: { email: string };
  VerifyEmail: undefined;
  Opening: undefined;
  Onboarding: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;

export const AuthStack = createNativeStackNavigator<AuthParams>();
