import { DEV_PORTS } from './backend/ports';
import { exitWithError } from './backend/processes';
import { isLogin, LOGINS } from './identity/logins';
import { fetchTokens } from './identity/signIn';

async function printToken(login = ''): Promise<void> {
  if (!isLogin(login)) throw new Error(`Usage: npm run -s dev:token -- <${LOGINS.join('|')}>`);
  const tokens = await fetchTokens(`http://127.0.0.1:${DEV_PORTS.api}`, login);
  console.log(tokens.accessToken);
}

printToken(process.argv[2]).catch(exitWithError);
