import {readFileSync} from 'node:fs';

import {html, raw} from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLE = readFileSync(new URL('style.css', import.meta.url), 'utf8');

export const page = (title: string, body: Markup): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

export const section = (title: string, content: Markup): Markup =>
  html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const table = (heads: string[], rows: (string | Markup)[][]): Markup =>
  rows.length === 0
    ? html`<p class="muted">None.</p>`
    : html`<div class="scroll">
        <table>
          <tr>
            ${heads.map(head => html`<th>${head}</th>`)}
          </tr>
          ${rows.map(
            cells =>
              html`<tr>
                ${cells.map(cell => html`<td>${cell}</td>`)}
              </tr>`,
          )}
        </table>
      </div>`;

/** A form that posts one of the desk's actions, with its fixed values. */
export const form = (action: string, fixed: Record<string, string>, content: Markup | Markup[]): Markup =>
  html`<form method="post">
    ${Object.entries({action, ...fixed}).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)} ${content}
  </form>`;

export const input = (label: string, name: string, value = ''): Markup => html`<label>${label}<input name="${name}" value="${value}" /></label>`;

export const select = (label: string, name: string, options: readonly string[], chosen?: unknown): Markup =>
  html`<label
    >${label}<select name="${name}">
      ${options.map(option => html`<option value="${option}" ${option === chosen && 'selected'}>${option.replace('_', ' ')}</option>`)}
    </select></label
  >`;

export const button = (label: string, status = ''): Markup => html`<button name="status" value="${status}">${label}</button>`;
