/* Web-only styles. Native bundles ignore this file. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
}

html body :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

html body :is(input, textarea, [data-inset-focus]):focus-visible {
  outline-offset: -2px;
}

/* The minifier applies Tailwind's low-contrast placeholder colour to the empty input itself. */
html :is(input, textarea):placeholder-shown {
  color: var(--ink);
}

textarea[data-grows] {
  field-sizing: content;
}

dialog[open] {
  display: flex;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  background: none;
}

dialog::backdrop {
  background: none;
}

/* gesture-handler sets touch-action: none on the whole list, which would block page scrolling. */
[data-sortable] * {
  touch-action: pan-y !important;
}

[data-sortable] [data-drag-handle],
[data-sortable] [data-drag-handle] * {
  cursor: grab;
  touch-action: none !important;
}

/*
 * The navigators hide inactive screens with display: none. There Legend List measures every row as
 * 0 px and mounts rows without end. This hides them equally, but keeps their layout.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
