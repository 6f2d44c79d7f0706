import { Text as NativeText } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-space-bold text-3xl uppercase tracking-[-1px]',
  title: 'font-space-bold text-3xl tracking-[-0.5px]',
  heading: 'font-space-bold text-xl',
  eyebrow: 'font-space-bold text-xs uppercase tracking-[1.8px]',
  body: 'font-space text-base',
  medium: 'font-space-medium text-base',
  strong: 'font-space-bold text-base',
  small: 'font-space text-sm',
  label: 'font-space-bold text-sm',
  caption: 'font-space-bold text-xs',
};

export const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onfill: 'text-onfill',
  overdue: 'text-overdue',
  done: 'text-done',
  page: 'text-page',
};

/** `variant` sets the typeface and size, `tone` the colour. `headingLevel` makes it a heading. */
export function Text({ variant = 'body', tone = 'ink', headingLevel, className = '', ...props }) {
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      className={`min-w-0 web:max-w-full ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
