import { html, type Html } from './html.ts';

export const APP_NAME = 'GLP-1 Workout Coach';

export const PAGE_PATHS = {
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/delete-account',
  deletionCode: '/delete-account/confirm',
} as const;

/** The app's palette. The pages load no script, font or picture. */
export const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --canvas: #faf6f0;
    --card: #fff;
    --edge: #f0eae0;
    --ink: #1f2a28;
    --soft: #44514e;
    --outline: #75817d;
    --brand: #0b5f55;
    --danger: #ac2336;
    --danger-tint: #fce6e7;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --canvas: #121917;
      --card: #1d2624;
      --edge: #283331;
      --ink: #f2efe8;
      --soft: #bcc7c2;
      --outline: #7f8d88;
      --brand: #7ad6c2;
      --danger: #ff9ca4;
      --danger-tint: #472126;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 42rem;
    margin: 0 auto;
    padding: 24px 20px 48px;
    background: var(--canvas);
    color: var(--ink);
    font:
      1.125rem/1.5 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    color: var(--brand);
    font-weight: 600;
  }
  h1 {
    font-size: 2rem;
    line-height: 1.2;
  }
  h2 {
    margin: 32px 0 8px;
    font-size: 1.35rem;
    line-height: 1.3;
  }
  a {
    color: var(--brand);
  }
  ul {
    padding-left: 1.2em;
  }
  li {
    margin: 8px 0;
  }
  form {
    display: grid;
    gap: 12px;
    padding: 20px;
    border: 1px solid var(--edge);
    border-radius: 24px;
    background: var(--card);
  }
  label {
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 56px;
    padding: 8px 16px;
    font: inherit;
  }
  input {
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: none;
    color: inherit;
  }
  button {
    border: 0;
    border-radius: 28px;
    background: var(--brand);
    color: var(--canvas);
    font-weight: 600;
    cursor: pointer;
  }
  button.danger {
    background: var(--danger);
  }
  [role='alert'] {
    margin: 0;
    padding: 12px 16px;
    border-radius: 14px;
    background: var(--danger-tint);
    color: var(--danger);
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 0 24px;
    margin-top: 40px;
    border-top: 1px solid var(--edge);
  }
  footer a {
    padding: 12px 0;
    color: var(--soft);
  }
</style>`;

export function page(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        ${STYLE}
      </head>
      <body>
        <header>${APP_NAME}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="${PAGE_PATHS.privacy}">Privacy</a>
          <a href="${PAGE_PATHS.terms}">Terms</a>
          <a href="${PAGE_PATHS.deletion}">Delete your account</a>
        </footer>
      </body>
    </html>`;
}

export function mailLink(address: string): Html {
  return html`<a href="mailto:${address}">${address}</a>`;
}
