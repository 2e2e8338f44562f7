import { useState, type ReactElement } from 'react';

import { updatePendingRequests, usePendingRequests } from '@/lib/platform/session/pending-requests';
import { useSession } from '@/lib/platform/session/session-store';

import type { AuthStep } from './forms/auth-step';
import { ResetCodeForm } from './forms/ResetCodeForm';
import { ResetRequestForm } from './forms/ResetRequestForm';
import { SignInForm } from './forms/SignInForm';
import { SignUpCodeForm } from './forms/SignUpCodeForm';
import { SignUpForm } from './forms/SignUpForm';

export function SignedOutPanel(): ReactElement {
  const expiredEmail = useSession((session) => session.expiredAccount?.email ?? null);
  const storedStep = usePendingRequests((requests) => requests.codeStep);
  const [step, setStep] = useState<AuthStep>(
    storedStep ?? { name: 'signIn', email: expiredEmail ?? '' },
  );

  function openStep(nextStep: AuthStep): void {
    setStep(nextStep);
    const codeStep = 'attemptId' in nextStep ? { ...nextStep, startedAtMs: Date.now() } : null;
    void updatePendingRequests({ codeStep });
  }

  const stepProps = { email: step.email, onStepChange: openStep };
  switch (step.name) {
    case 'signIn':
      return <SignInForm {...stepProps} hasSessionExpired={expiredEmail !== null} />;
    case 'signUp':
      return <SignUpForm {...stepProps} />;
    case 'signUpCode':
      return <SignUpCodeForm {...stepProps} attemptId={step.attemptId} />;
    case 'resetRequest':
      return <ResetRequestForm {...stepProps} />;
    case 'resetCode':
      return <ResetCodeForm {...stepProps} attemptId={step.attemptId} />;
  }
}
