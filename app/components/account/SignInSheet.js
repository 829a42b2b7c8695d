import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '../../context/SignInContext';
import { useConfig, useVerifyCode } from '../../hooks/account';
import { QueryView, Sheet, Skeleton, SkeletonGroup } from '../feedback';
import { CodeFlow } from './CodeFlow';

export function SignInSheet({ Extras }) {
  const { isSheetOpen } = useSignInFlow();
  return isSheetOpen ? <OpenSignInSheet Extras={Extras} /> : null;
}

function OpenSignInSheet({ Extras }) {
  const { t } = useTranslation();
  const { closeSheet, completeSignIn } = useSignInFlow();
  const config = useConfig();
  const verifyCode = useVerifyCode();

  async function signIn(credentials) {
    await completeSignIn(await verifyCode.mutateAsync(credentials));
  }

  return (
    <Sheet title={t('account.signInTitle')} onClose={closeSheet}>
      <QueryView query={config} skeleton={<SignInSkeleton />}>
        {({ sign_in_channels: channels }) => (
          <CodeFlow channels={channels} message={t('account.signInMessage')} onVerify={signIn} />
        )}
      </QueryView>
      {Extras && <Extras onSession={completeSignIn} />}
    </Sheet>
  );
}

function SignInSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={44} />
      <Skeleton width="50%" height={38} radius="pill" />
      <Skeleton height={74} radius="control" />
      <Skeleton height={52} radius="control" />
    </SkeletonGroup>
  );
}
