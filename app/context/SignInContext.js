import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useRef, useState } from 'react';

import { useSession } from './SessionContext';

const SignInContext = createContext(null);

export function useSignInFlow() {
  return use(SignInContext);
}

/**
 * Returns `requireMember(action)`. It runs `action` at once for a user with a complete profile,
 * and otherwise after the sign-in sheet and profile completion.
 */
export function useRequireMember() {
  return use(SignInContext).requireMember;
}

export function SignInProvider({ children }) {
  const navigation = useNavigation();
  const { user, startSession } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingActionRef = useRef(null);

  const resumeAction = useCallback(() => {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }, []);

  const continueAs = useCallback(
    (currentUser) => {
      setIsSheetOpen(!currentUser);
      if (currentUser?.is_profile_complete) resumeAction();
      else if (currentUser) navigation.navigate('EditProfile');
    },
    [navigation, resumeAction],
  );

  const requireMember = useCallback(
    (action) => {
      pendingActionRef.current = action;
      continueAs(user);
    },
    [continueAs, user],
  );

  const flow = useMemo(
    () => ({
      isSheetOpen,
      requireMember,
      resumeAction,
      closeSheet: () => setIsSheetOpen(false),
      async completeSignIn(session) {
        await startSession(session);
        continueAs(session.user);
      },
    }),
    [isSheetOpen, requireMember, resumeAction, startSession, continueAs],
  );

  return <SignInContext value={flow}>{children}</SignInContext>;
}
