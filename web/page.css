/* What must be right before the app runs, and what React Native styles cannot say. */

@font-face {
  font-family: 'Lora-SemiBold';
  src: url('../assets/fonts/Lora-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Ionicons';
  src: url('icon-font');
  font-display: block;
}

:root {
  --background: #fbf5ec;
  --focus: #a81e55;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1019;
    --focus: #f58fb4;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

input:focus-visible,
textarea:focus-visible,
select:focus-visible {
  outline-offset: -1px;
}

input {
  accent-color: var(--focus);
}

input[type^='date'] {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

select {
  appearance: none;
}

input[type='range'] {
  margin: 0;
  appearance: none;
  cursor: pointer;
}

input[type='range']::-webkit-slider-thumb {
  width: 24px;
  height: 24px;
  border: 2px solid var(--focus);
  border-radius: 50%;
  appearance: none;
  background: #fff;
}

div:has(> [data-cell]) {
  reading-flow: source-order;
}

/* A phone's multiline input grows with its text. */
textarea[data-grows] {
  field-sizing: content;
}

/* Each paragraph of a bio or a message takes its own direction, as it does on a phone. */
div[dir='auto'] {
  unicode-bidi: plaintext;
}
