import { useEffect, useState } from 'react';
import { parseAddresses } from '../domain/addresses';
import { LIMITS } from '../domain/limits';
import { useStores } from './useStores';

const SHARED_DEVICE_KEY = 'isSharedDevice';
const EMAIL_STEP = { email: null, codeText: '', requestCount: 0, error: null, isPending: false };

/** The state of the two sign-in steps. `email` is set once a code has been requested for it. */
export function useSignIn() {
  const { device, session } = useStores();
  const [state, setState] = useState({
    ...EMAIL_STEP,
    emailText: '',
    isSharedDevice: false,
  });
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  // The office computer stays marked as shared for whoever signs in next.
  useEffect(() => {
    device.storage.getItem(SHARED_DEVICE_KEY).then((json) => {
      if (JSON.parse(json)) setState((current) => ({ ...current, isSharedDevice: true }));
    });
  }, [device]);

  function setIsSharedDevice(isSharedDevice) {
    updateState({ isSharedDevice });
    device.storage.setItem(SHARED_DEVICE_KEY, JSON.stringify(isSharedDevice));
  }

  async function sendRequest(request) {
    if (state.isPending) return;
    updateState({ isPending: true, error: null });
    await request().catch(({ message }) => updateState({ error: message }));
    updateState({ isPending: false });
  }

  function requestCode() {
    const { people } = parseAddresses(state.emailText);
    if (people.length !== 1) {
      return updateState({ error: 'Enter your email address, such as name@example.org' });
    }
    const [{ email }] = people;
    sendRequest(async () => {
      await session.requestCode(email);
      updateState({ email, requestCount: state.requestCount + 1 });
    });
  }

  function submitCode() {
    const code = state.codeText.replace(/\D/g, '');
    if (code.length !== LIMITS.codeDigits) {
      return updateState({ error: `Enter the ${LIMITS.codeDigits} digits from the email` });
    }
    const { email, isSharedDevice } = state;
    sendRequest(() => session.signIn({ email, code, isSharedDevice }));
  }

  return {
    ...state,
    setEmailText: (emailText) => updateState({ emailText, error: null }),
    setCodeText: (codeText) => updateState({ codeText, error: null }),
    setIsSharedDevice,
    resetEmail: () => updateState(EMAIL_STEP),
    requestCode,
    submitCode,
  };
}
