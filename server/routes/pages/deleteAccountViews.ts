import { CODE_LENGTH, CODE_MINUTES, DELETE_WORD } from '@shared/accounts/signIn';

import { html, type Markup, type Page } from './layout';

export type FieldName = 'email' | 'code' | 'confirmation';
export type Typed = Record<FieldName, string>;
/** `form` is a problem that belongs to no one field. */
export type Problems = Partial<Record<FieldName | 'form', string>>;

const FIELDS: Record<FieldName, { label: string; attributes: Markup }> = {
  email: { label: 'E-mail address', attributes: html`type="email" autocomplete="email"` },
  code: { label: 'Code', attributes: html`inputmode="numeric" autocomplete="one-time-code"` },
  confirmation: {
    label: `Type ${DELETE_WORD} to confirm`,
    attributes: html`autocomplete="off" autocapitalize="characters" spellcheck="false"`,
  },
};

function problem(name: keyof Problems, problems: Problems): Markup {
  const text = problems[name];
  return text ? html`<p class="error" id="${name}-problem" role="alert">${text}</p>` : html``;
}

function field(name: FieldName, typed: Typed, problems: Problems): Markup {
  const { label, attributes } = FIELDS[name];
  const invalid = html`aria-invalid="true" aria-describedby="${name}-problem" autofocus`;
  const state = problems[name] ? invalid : '';
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${typed[name]}" required ${attributes} ${state} />
    ${problem(name, problems)}
  </div>`;
}

const OTHER_DEVICES = html`<p>
  A phone that is signed in keeps its own copy, and offers to erase it when you next open the app.
</p>`;

export function addressPage(typed: Typed, problems: Problems = {}): Page {
  return {
    title: 'Delete your account',
    body: html`<section>
        <h2>Immediate and final</h2>
        <p>
          This deletes your account and its whole backup: profile, weights, notes, photos, goals,
          workouts and meal plans. To keep a copy, first use Download my data in the app’s Settings.
        </p>
        ${OTHER_DEVICES}
      </section>
      <form method="post">
        ${field('email', typed, problems)} ${problem('form', problems)}
        <button>Send me a code</button>
      </form>`,
  };
}

export function confirmationPage(typed: Typed, problems: Problems = {}): Page {
  return {
    title: 'Check your e-mail',
    body: html`<section>
        <p>
          We sent a ${CODE_LENGTH}-digit code to <strong>${typed.email}</strong>. It works for
          ${CODE_MINUTES} minutes.
        </p>
        <a href="delete-account">Ask for a new code</a>
      </section>
      <form method="post">
        <input type="hidden" name="step" value="confirm" />
        <input type="hidden" name="email" value="${typed.email}" />
        ${field('code', typed, problems)} ${field('confirmation', typed, problems)}
        ${problem('form', problems)}
        <button class="danger">Delete account</button>
      </form>`,
  };
}

export function deletedPage(email: string): Page {
  return {
    title: 'Your account has been deleted',
    body: html`<section>
      <p>
        Its records and photos are gone. A confirmation is on its way to <strong>${email}</strong>.
      </p>
      ${OTHER_DEVICES}
    </section>`,
  };
}

export function noAccountPage(email: string): Page {
  return {
    title: 'There is nothing to delete',
    body: html`<section>
      <p>No account has the address <strong>${email}</strong>.</p>
      <a href="delete-account">Try another address</a>
    </section>`,
  };
}
