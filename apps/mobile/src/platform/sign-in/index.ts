export { useMe, useSignInState } from './state';
export { refreshMe, restoreSignIn, signIn, signOut } from './transitions';
