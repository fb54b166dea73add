/* The values of src/common/theme, which the server does not ship. */
@font-face {
  font-family: Lora;
  src: url('lora.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --ground: light-dark(#fbf5ec, #1b1019);
  --surface: light-dark(#fffdf9, #281a25);
  --muted: light-dark(#f2e9dd, #352531);
  --border: light-dark(#e7dbce, #402e3b);
  --outline: light-dark(#94808c, #8c7786);
  --ink: light-dark(#2e1428, #f8eee8);
  --quiet: light-dark(#6d5766, #c0abb8);
  --berry: light-dark(#a81e55, #f58fb4);
  --berry-soft: light-dark(#f9e2e8, #47192f);
  font:
    100% / 1.5 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.paid {
  --tone: light-dark(#22663f, #8bd6a5);
  --tone-soft: light-dark(#e0f0e1, #183424);
}
.owed {
  --tone: var(--ink);
  --tone-soft: var(--muted);
}
.overdue {
  --tone: light-dark(#b3261e, #ff9e94);
  --tone-soft: light-dark(#fbe4df, #47191a);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 48rem;
  margin: auto;
  padding: 0 1rem;
  background: var(--ground);
  color: var(--ink);
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: baseline;
  gap: 0 1rem;
}
header a {
  padding: 0.65rem 0;
}
main {
  display: grid;
  grid-template-columns: 100%;
  gap: 1rem;
  padding: 2rem 0;
}
footer {
  padding: 1.5rem 0 3rem;
  border-top: 1px solid var(--border);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--berry);
  text-underline-offset: 0.2em;
}

h1,
h2,
h3,
dd,
.brand {
  font-family: Lora, Georgia, serif;
  font-weight: normal;
  line-height: 1.2;
}
h1 {
  font-size: clamp(2.1rem, 7vw, 3.2rem);
  letter-spacing: -0.015em;
}
h2 {
  margin-top: 2rem;
  font-size: 1.7rem;
}
h3,
.brand {
  font-size: 1.25rem;
}
.brand {
  text-decoration: none;
}
.lead {
  max-width: 38rem;
  font-size: 1.125rem;
  white-space: pre-line;
}
.quiet,
footer,
.steps p {
  color: var(--quiet);
  font-size: 0.9rem;
}
.logo {
  border-radius: 1.5rem;
}
.hidden {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  overflow: hidden;
  white-space: nowrap;
}
.card {
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  background: var(--surface);
}

.figures,
.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  gap: 0.75rem;
}
.figures {
  margin-top: 1rem;
}
.figures div {
  padding: 1.25rem 1.5rem;
  border-radius: 1.75rem;
  background: var(--tone-soft, var(--muted));
  color: var(--tone, var(--quiet));
}
dt {
  font-size: 0.9rem;
  font-weight: 600;
}
dd {
  font-size: 2.1rem;
}

.charities li,
.payouts li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 0.5rem 1rem;
  padding: 1rem 1.25rem;
}
.charities li + li,
.payouts li + li {
  border-top: 1px solid var(--border);
}
.charities a {
  font-weight: 600;
}
.charities a,
h3 a {
  color: inherit;
  text-decoration-color: var(--outline);
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.4rem;
}
.tags span {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}
.payouts div {
  display: grid;
  flex: 1 1 18rem;
  gap: 0.35rem;
}
blockquote {
  padding-inline-start: 0.75rem;
  border-inline-start: 2px solid var(--berry);
  white-space: pre-line;
}
.button {
  padding: 0.65rem 1.25rem;
  border-radius: 2rem;
  background: var(--berry-soft);
  font-weight: 600;
  text-decoration: none;
}

.chart {
  display: flex;
  align-items: end;
  padding: 1.25rem 0.5rem 1rem;
  font-size: 0.8rem;
  text-align: center;
}
.chart li {
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 0.25rem;
  min-width: 0;
}
.chart small {
  min-height: 1.5em;
  color: var(--tone);
  font-size: 0.7rem;
  font-weight: 600;
  white-space: nowrap;
}
.bar {
  width: 60%;
  max-width: 3.5rem;
  height: calc(2px + var(--height) * 9rem);
  border-radius: 0.5rem 0.5rem 0 0;
  background: var(--tone, var(--border));
}
.bar.owed {
  border: 2px solid var(--outline);
  background: var(--muted);
}

.steps {
  counter-reset: step;
  gap: 1.5rem;
}
.steps li {
  display: grid;
  align-content: start;
  gap: 0.5rem;
}
.steps li::before {
  content: counter(step);
  counter-increment: step;
  width: 2.25rem;
  border-radius: 50%;
  background: var(--berry-soft);
  color: var(--berry);
  font-weight: 600;
  line-height: 2.25rem;
  text-align: center;
}
