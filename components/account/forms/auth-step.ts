/** Each step carries the address, so that it is typed only once. */
export type AuthStep =
  | { name: 'signIn' | 'signUp' | 'resetRequest'; email: string }
  | { name: 'signUpCode' | 'resetCode'; email: string; attemptId: string };

export interface AuthStepProps {
  email: string;
  onStepChange: (step: AuthStep) => void;
}

export interface CodeStepProps extends AuthStepProps {
  attemptId: string;
}
