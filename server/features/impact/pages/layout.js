// `html` escapes every value. One written as !${…} is markup that was itself made with `html`.
import { html } from 'ghtml';

/** @typedef {{ path: string, title: string, description: string, body: string }} Page */

/**
 * @param {Page} page
 * @param {string} origin for the link preview, whose addresses must be absolute
 */
export function renderPage({ path, title, description, body }, origin) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Gift Based Dating</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="Gift Based Dating" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:url" content="${new URL(path, origin)}" />
        <meta property="og:image" content="${new URL('/impact/preview.png', origin)}" />
        <meta name="twitter:card" content="summary_large_image" />
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/impact/page.css" />
      </head>
      <body>
        <header>
          <a class="brand" href="/impact">Gift Based Dating</a>
          <a href="/">Open the app</a>
        </header>
        <main>!${body}</main>
        <footer>
          <p>
            We give from our own revenue. Buying credits is not a donation, and is not
            tax-deductible. The same figures are available as <a href="/api${path}">JSON</a>.
          </p>
        </footer>
      </body>
    </html>`;
}
