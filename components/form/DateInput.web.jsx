import { LIMITS } from '../../domain/limits';
import { useFocusOnError } from '../../hooks/useFocusOnError';
import { getInputClasses } from './Field';

const DATE_RANGE = { min: `${LIMITS.firstYear}-01-01`, max: `${LIMITS.lastYear}-12-31` };

/** A partly typed date has an empty DOM value. This one fails validation instead of clearing it. */
const INCOMPLETE_VALUE = 'incomplete';

/** The browser's date or time input. */
export function DateInput({ label, mode, value, error, onChange, onSubmit }) {
  const inputRef = useFocusOnError(error);

  function handleInput({ target }) {
    const newValue = target.validity.badInput ? INCOMPLETE_VALUE : target.value;
    if (newValue !== value) onChange(newValue);
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value === INCOMPLETE_VALUE ? '' : value}
      onChange={handleInput}
      // No change event fires while the value is incomplete.
      onKeyUp={handleInput}
      onKeyDown={({ key }) => key === 'Enter' && onSubmit()}
      className={`w-full min-w-0 flex-1 appearance-none font-space text-base text-ink ${getInputClasses(error)}`}
      {...(mode === 'date' && DATE_RANGE)}
    />
  );
}
