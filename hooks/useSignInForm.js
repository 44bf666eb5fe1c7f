import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { STRINGS } from '../constants/strings.js';
import { useSession } from '../context/SessionContext.jsx';
import { credentialsSchema } from '../domain/requestSchemas.js';

const MESSAGES_BY_OUTCOME = {
  signed_in: null,
  wrong_credentials: STRINGS.signIn.wrongCredentials,
  account_disabled: STRINGS.signIn.accountDisabled,
  unavailable: STRINGS.signIn.unavailable,
  storage_error: STRINGS.signIn.storageError,
};

function describeResult({ outcome, retryAfterMs }) {
  if (outcome === 'too_many_requests') {
    return STRINGS.signIn.tooManyAttempts(Math.max(1, Math.ceil(retryAfterMs / 60_000)));
  }
  return outcome in MESSAGES_BY_OUTCOME ? MESSAGES_BY_OUTCOME[outcome] : STRINGS.signIn.offline;
}

export function useSignInForm() {
  const { client, account, isAccountDisabled } = useSession();
  const [values, setValues] = useState({ login: account?.monitor.username ?? '', password: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // With gcTime 0, the password does not stay in the mutation cache.
  const mutation = useMutation({ mutationFn: client.signIn, gcTime: 0 });
  const validation = credentialsSchema.safeParse(values);

  function getFieldProps(name, errorMessage) {
    const isInvalid = validation.error?.issues.some((issue) => issue.path[0] === name);
    return {
      value: values[name],
      onChangeText: (text) => setValues((previous) => ({ ...previous, [name]: text })),
      error: wasSubmitted && isInvalid ? errorMessage : null,
    };
  }

  function submitForm() {
    setWasSubmitted(true);
    if (validation.success && !mutation.isPending) mutation.mutate(validation.data);
  }

  const initialMessage =
    isAccountDisabled && mutation.isIdle ? STRINGS.signIn.accountDisabled : null;
  return {
    loginField: getFieldProps('login', STRINGS.signIn.loginMissing),
    passwordField: getFieldProps('password', STRINGS.signIn.passwordMissing),
    failureMessage: mutation.data ? describeResult(mutation.data) : initialMessage,
    isSubmitting: mutation.isPending,
    submitForm,
  };
}
