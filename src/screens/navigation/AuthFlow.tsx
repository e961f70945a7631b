import type { ReactElement } from 'react';
import { useSignIn } from '../../stores/session';
import { NewcomerScreen } from '../auth/NewcomerScreen';
import { OpeningScreen } from '../auth/OpeningScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { VerifyEmailScreen } from '../auth/VerifyEmailScreen';
import { AuthStack } from './authStack';

/** Every screen before Home. The sign-in's status decides which of them exist. */
export function AuthFlow(): ReactElement {
  const status = useSignIn(state => state.status);
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' ? (
        <>
          <AuthStack.Screen name="SignIn" component={SignInScreen} />
          <AuthStack.Screen name="SignUp" component={SignUpScreen} />
          <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      ) : status === 'unverified' ? (
        <AuthStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      ) : status === 'newcomer' ? (
        <AuthStack.Screen name="Newcomer" component={NewcomerScreen} />
      ) : (
        <AuthStack.Screen name="Opening" component={OpeningScreen} />
      )}
    </AuthStack.Navigator>
  );
}
