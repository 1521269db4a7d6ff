import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BrandHero, Button, restartNavigation, Screen, ScreenFooter } from '@/components';
import { useActiveServer, useRuntime } from '@/features/workspace';
import { describeError } from '@/lib/errors';
import type { Server } from '@/lib/workspace/identity';

import { completeSignIn, openSignInPage, type RedirectParams } from './signIn';

function SignInPrompt({
  server,
  redirect,
}: {
  server: Server;
  redirect?: RedirectParams;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [attempt, setAttempt] = useState<{ isPending: boolean; error?: unknown }>({
    isPending: !!redirect,
  });

  function finishAttempt(pendingParams: Promise<RedirectParams | null>): Promise<void> {
    return pendingParams
      .then((params) => params && completeSignIn(runtime, server, params))
      .then(() => setAttempt({ isPending: false }))
      .catch((error: unknown) => setAttempt({ isPending: false, error }));
  }

  function startAttempt(): void {
    setAttempt({ isPending: true });
    void finishAttempt(openSignInPage(runtime, server));
  }

  const resumeAttempt = useEffectEvent(() => redirect && finishAttempt(Promise.resolve(redirect)));
  useEffect(() => void resumeAttempt(), [redirect?.code]);

  return (
    <Screen>
      <BrandHero
        title={t('auth.title', { label: server.label })}
        message={t('auth.message', { host: new URL(server.baseUrl).host })}
      />
      <ScreenFooter>
        {!!attempt.error && (
          <Banner tone="warning" icon="alert-circle" message={describeError(attempt.error)} />
        )}
        <Button
          label={t('auth.signIn')}
          icon="key-outline"
          loading={attempt.isPending}
          onPress={startAttempt}
        />
        <Button
          label={t('auth.changeServer')}
          tone="neutral"
          onPress={() => router.dismissTo('/servers')}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function SignInScreen({ redirect }: { redirect?: RedirectParams }): ReactNode {
  const server = useActiveServer();
  const isSignedIn = !!server?.account;

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) restartNavigation();
    }, [isSignedIn]),
  );

  return server ? (
    <SignInPrompt server={server} redirect={redirect} />
  ) : (
    <Redirect href="/servers" />
  );
}

export function SignInCallbackScreen(): ReactNode {
  return <SignInScreen redirect={useLocalSearchParams<RedirectParams>()} />;
}
