import { CODE_LIFETIME_MINUTES } from './signInCodes';
import type { SignInForm } from './signInFields';

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <link rel="icon" href="logo.png">
    <link rel="stylesheet" href="signIn.css">
  </head>
  <body>
    <main>
      <img src="logo.png" alt="" width="80" height="80">
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`;
}

function renderField(name: string, label: string, attributes: string, error?: string): string {
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error"' : '';
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required autofocus ${attributes} ${errorAttributes}>
    ${error ? `<p id="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

export function renderEmailPage({ email }: SignInForm, error?: string): string {
  const attributes = `type="email" autocomplete="email" autocapitalize="none" maxlength="254" value="${escapeHtml(email)}"`;
  return renderPage(
    'Sign in to Chopwax',
    `<p>We’ll e-mail you a six-digit code. If you’re new, this creates your account.</p>
    <form method="post" novalidate>
      ${renderField('email', 'E-mail address', attributes, error)}
      <button>Send code</button>
    </form>`,
  );
}

export function renderCodePage({ email, resend }: SignInForm, error?: string): string {
  const codeDescription = resend && !error ? 'a new code' : 'a code';
  const emailField = `<input type="hidden" name="email" value="${escapeHtml(email)}">`;
  return renderPage(
    'Check your e-mail',
    `<p>We sent ${codeDescription} to <strong>${escapeHtml(email.trim())}</strong>. It works for ${CODE_LIFETIME_MINUTES} minutes.</p>
    <form method="post">
      ${emailField}
      ${renderField('code', 'Six-digit code', 'inputmode="numeric" autocomplete="one-time-code" maxlength="20"', error)}
      <button>Sign in</button>
    </form>
    <form method="post">
      ${emailField}
      <button class="link" name="resend" value="true">Send a new code</button>
      <a class="link" href="">Use another address</a>
    </form>`,
  );
}

export function renderFailurePage(message: string): string {
  return renderPage('Can’t sign in', `<p role="alert">${escapeHtml(message)}</p>`);
}
