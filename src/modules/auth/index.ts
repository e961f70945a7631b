export { AuthFlow } from './navigation/AuthFlow';
export { signOut } from './queries';
export { useSession, useSignIn, useVerificationMail } from './store';
