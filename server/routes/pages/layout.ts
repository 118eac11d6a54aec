import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';
import type { Response } from 'express';

import { STYLES } from './styles';

export interface Markup {
  markup: string;
}

export interface Page {
  title: string;
  body: Markup;
}

type Part = string | number | Markup | Markup[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object' ? part.markup : escapeHtml(String(part));
}

/** A template that escapes everything put into it, except the result of another such template. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: strings }, ...parts.map(render)) };
}

const STYLE_ELEMENT: Markup = { markup: `<style>${STYLES}</style>` };
const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export function sendPage(response: Response, { title, body }: Page): void {
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Weight Workout Tracker</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Weight Workout Tracker</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>
          <a href="privacy">Privacy</a>
          <a href="delete-account">Delete account</a>
        </footer>
      </body>
    </html>`;
  response.set('Content-Security-Policy', POLICY).send(markup);
}
