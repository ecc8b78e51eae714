import * as access from '../../src/entities/sync/access';
import {register, signIn} from '../accounts';
import {countAttempt, limited} from '../accounts/attempts';
import {changePassword, issueUserCode, mailResetCodes, resetPassword, setRecovery} from '../accounts/credentials';
import {described, OPEN, type Routes} from './shared';

const {accessReply} = access;

const SCHEMAS = {
    register: described('Register an organisation with a contract code', access.registerRequest, accessReply, OPEN),
    signIn: described('Sign in', access.signInRequest, accessReply, OPEN),
    reset: described('Set a password with a one-time or recovery code', access.resetRequest, accessReply, OPEN),
    password: described('Change your own password', access.passwordRequest, accessReply),
    recovery: described('Replace your recovery code', access.recoveryRequest, accessReply),
    resetCode: described('Ask for a one-time code by e-mail', access.resetCodeRequest, access.resetCodeReply, OPEN),
    userCode: described(
        'As an administrator, issue a one-time code for a user',
        access.userCodeRequest,
        access.userCodeReply,
    ),
};

export const accountRoutes: Routes = async (app, {context}) => {
    app.post('/register', {schema: SCHEMAS.register}, ({body, ip}) =>
        limited(context, {kind: 'register', email: body.email, address: ip}, () => register(context, body)),
    );

    app.post('/sign-in', {schema: SCHEMAS.signIn}, ({body, ip}) =>
        limited(context, {kind: 'signIn', email: body.userId ?? body.email, address: ip}, () => signIn(context, body)),
    );

    app.post('/reset', {schema: SCHEMAS.reset}, ({body, ip}) =>
        limited(context, {kind: 'reset', email: body.email, address: ip}, () => resetPassword(context, body)),
    );

    app.post('/password', {schema: SCHEMAS.password}, ({caller, body, ip}) =>
        limited(context, {kind: 'signIn', email: caller.email, address: ip}, () =>
            changePassword(context, caller, body),
        ),
    );

    app.post('/recovery', {schema: SCHEMAS.recovery}, ({caller, body, ip}) =>
        limited(context, {kind: 'signIn', email: caller.email, address: ip}, () => setRecovery(context, caller, body)),
    );

    app.post('/reset-code', {schema: SCHEMAS.resetCode}, async ({body: {email}, ip, log}) => {
        await countAttempt(context, {kind: 'mail', email, address: ip});
        // Not awaited: the reply must not be slower for an address that exists.
        setImmediate(() =>
            mailResetCodes(context, email).catch(({code, command, responseCode}) =>
                // The error's message would put the address in the log.
                log.error({code, command, responseCode}, 'a code was not mailed'),
            ),
        );
        return {sendsEmail: !!context.sendResetCode};
    });

    app.post('/user-code', {schema: SCHEMAS.userCode}, ({caller, body}) => issueUserCode(context, caller, body.userId));
};
