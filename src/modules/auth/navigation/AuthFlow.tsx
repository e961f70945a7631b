import type { ReactElement } from 'react';
import { renderScreenBoundary } from '@/components';
import { useSignIn } from '../store';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OpeningScreen } from '../screens/OpeningScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';
import { AuthStack } from './authStack';

/** Every screen before Home. The sign-in's status decides which of them exist. */
export function AuthFlow(): ReactElement {
  const status = useSignIn(state => state.status);
  return (
    <AuthStack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
      {status === 'signedOut' ? (
        <>
          <AuthStack.Screen name="SignIn" component={SignInScreen} />
          <AuthStack.Screen name="SignUp" component={SignUpScreen} />
          <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      ) : status === 'unverified' ? (
        <AuthStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      ) : status === 'onboarding' ? (
        <AuthStack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <AuthStack.Screen name="Opening" component={OpeningScreen} />
      )}
    </AuthStack.Navigator>
  );
}
