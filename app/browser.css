/* What only a browser needs. Phones ignore this file. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  overflow-wrap: anywhere;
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

/* The sortable list claims every touch, which would stop the page from scrolling under a finger. */
[data-sortable] * {
  touch-action: pan-y !important;
}

[data-sortable] [data-drag-handle],
[data-sortable] [data-drag-handle] * {
  cursor: grab;
  touch-action: none !important;
}
