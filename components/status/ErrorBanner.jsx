import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useStores';
import { Notice } from './Notice';

export function ErrorBanner({ className }) {
  const feedback = useFeedback();
  const error = useStore(feedback, (state) => state.error);
  if (!error) return null;

  function retryRequest() {
    feedback.dismissError();
    error.retry();
  }

  return (
    <Notice
      isError
      message={error.message}
      action={error.retry && { label: 'Retry', onPress: retryRequest }}
      onDismiss={feedback.dismissError}
      className={className}
    />
  );
}
