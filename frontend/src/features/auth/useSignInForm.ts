import { useRef, useState } from 'react';
import { type Control, useForm, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { getErrorMessage } from '../../api/errors';
import type { SignInRequest } from '../../api/generated/types.gen';
import { useServices } from '../../services';
import { signIn } from '../../session/lifecycle';
import { useSessionStore } from '../../session/sessionStore';

export const credentialsSchema = z.object({
  academyCode: z.string().trim().min(1),
  username: z.string().trim().min(1),
  password: z.string().min(1),
});

type SignInFormState = {
  control: Control<SignInRequest>;
  /** Why the last attempt failed or, before any attempt, why the previous session ended. */
  errorMessage: string | null;
  isSubmitting: boolean;
  setFocus: UseFormSetFocus<SignInRequest>;
  submit: () => Promise<void>;
};

export function useSignInForm(): SignInFormState {
  const { t } = useTranslation();
  const services = useServices();
  const interruption = useSessionStore((state) => state.interruption);
  const [errorMessage, setErrorMessage] = useState(
    interruption && t(`errors.codes.${interruption.errorCode}`),
  );
  const isRequestInFlight = useRef(false);
  const { control, handleSubmit, formState, setFocus } = useForm<SignInRequest>({
    defaultValues: { academyCode: interruption?.account.academy.code ?? '', username: '', password: '' },
  });

  async function submitCredentials(values: SignInRequest): Promise<void> {
    const credentials = credentialsSchema.parse(values);
    setErrorMessage(null);
    await signIn(services, credentials).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  async function submit(): Promise<void> {
    // The keyboard's return key stays active while the button is disabled.
    if (!isRequestInFlight.current) {
      isRequestInFlight.current = true;
      await handleSubmit(submitCredentials)();
      isRequestInFlight.current = false;
    }
  }

  return { control, errorMessage, isSubmitting: formState.isSubmitting, setFocus, submit };
}
