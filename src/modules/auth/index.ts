export { LegalLinks } from './components/LegalLinks';
export { AuthFlow } from './navigation/AuthFlow';
export { getSignInMethod, reauthenticateAndRevoke, reauthenticateWithPassword } from './queries';
export { checkSession, listenToLogin, listenToUser, signOut, type Login } from './sessionQueries';
export { useSession, useSignIn, useVerificationMail } from './store';
