import { LOGINS, TEST_LOGINS } from './logins';

const STYLE = `
  body { max-width: 390px; margin: 0 auto; padding: 32px 20px; background: #FFFCF5; color: #1E1E1E; font: 15px system-ui, sans-serif; }
  h1 { margin: 0; font-size: 26px; }
  p, small { color: #66696C; }
  button { display: flex; align-items: center; justify-content: space-between; width: 100%; margin-top: 10px; padding: 12px 16px;
    border: 2px solid #EAE8E3; border-radius: 16px; background: #FFFFFF; color: inherit; font: inherit; text-align: left; cursor: pointer; }
  button:hover, button:focus-visible { border-color: #6198FF; outline: none; }
  code { padding: 4px 10px; border-radius: 99px; background: #DDE7FF; color: #1A4FB8; }
`;

export function renderPage(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>${STYLE}</style>
    <h1>${title}</h1>
    ${content}`;
}

export function renderLoginPage(): string {
  const buttons = LOGINS.map(
    (login) => `
      <button name="login" value="${login}">
        <span><strong>${TEST_LOGINS[login].name}</strong><br><small>${TEST_LOGINS[login].description}</small></span>
        <code>${login}</code>
      </button>`,
  );
  return renderPage(
    'Test sign-in',
    `<p>Choose a test login. None needs a password.</p><form method="post">${buttons.join('')}</form>`,
  );
}
