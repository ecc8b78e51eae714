import type {Tokens} from './accounts/tokens';
import type {Database} from './database';
import type {Files} from './files';
import type {SendResetCode} from './mail';

/** Everything that the calls need from outside. */
export interface Context {
    db: Database;
    files: Files;
    tokens: Tokens;
    now(): number;
    sendResetCode?: SendResetCode;
}
