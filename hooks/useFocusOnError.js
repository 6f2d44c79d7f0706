import { useEffect, useRef } from 'react';

/** Returns a ref for an input. A new `error` focuses it, which also scrolls it into view. */
export function useFocusOnError(error) {
  const inputRef = useRef(null);
  useEffect(() => {
    if (error) inputRef.current.focus();
  }, [error]);
  return inputRef;
}
