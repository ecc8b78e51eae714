import * as access from '../../src/entities/sync/access';
import {register, signIn} from '../accounts';
import {countAttempt, limited} from '../accounts/attempts';
import {changePassword, issueUserCode, mailResetCodes, resetPassword, setRecovery} from '../accounts/credentials';
import {FAILURES, OPEN, type Routes, SIGNED_IN} from './shared';

const admits = {security: OPEN, response: {200: access.accessReply, ...FAILURES}};

export const accountRoutes: Routes = async (app, {context}) => {
    app.post(
        '/register',
        {schema: {summary: 'Register an organisation with a contract code', body: access.registerRequest, ...admits}},
        ({body, ip}) =>
            limited(context, {kind: 'register', email: body.email, address: ip}, () => register(context, body)),
    );

    app.post('/sign-in', {schema: {summary: 'Sign in', body: access.signInRequest, ...admits}}, ({body, ip}) =>
        limited(context, {kind: 'signIn', email: body.userId ?? body.email, address: ip}, () => signIn(context, body)),
    );

    app.post(
        '/reset',
        {schema: {summary: 'Set a password with a one-time or recovery code', body: access.resetRequest, ...admits}},
        ({body, ip}) =>
            limited(context, {kind: 'reset', email: body.email, address: ip}, () => resetPassword(context, body)),
    );

    app.post(
        '/password',
        {schema: {summary: 'Change your own password', body: access.passwordRequest, ...admits, security: SIGNED_IN}},
        ({caller, body, ip}) =>
            limited(context, {kind: 'signIn', email: caller.email, address: ip}, () =>
                changePassword(context, caller, body),
            ),
    );

    app.post(
        '/recovery',
        {schema: {summary: 'Replace your recovery code', body: access.recoveryRequest, ...admits, security: SIGNED_IN}},
        ({caller, body, ip}) =>
            limited(context, {kind: 'signIn', email: caller.email, address: ip}, () =>
                setRecovery(context, caller, body),
            ),
    );

    app.post(
        '/reset-code',
        {
            schema: {
                summary: 'Ask for a one-time code by e-mail',
                security: OPEN,
                body: access.resetCodeRequest,
                response: {200: access.resetCodeReply, ...FAILURES},
            },
        },
        async ({body: {email}, ip, log}) => {
            await countAttempt(context, {kind: 'mail', email, address: ip});
            // Not awaited: the reply must not be slower for an address that exists.
            setImmediate(() =>
                mailResetCodes(context, email).catch(({code, command, responseCode}) =>
                    // The error's message would put the address in the log.
                    log.error({code, command, responseCode}, 'a code was not mailed'),
                ),
            );
            return {sendsEmail: !!context.sendResetCode};
        },
    );

    app.post(
        '/user-code',
        {
            schema: {
                summary: 'As an administrator, issue a one-time code for a user',
                security: SIGNED_IN,
                body: access.userCodeRequest,
                response: {200: access.userCodeReply, ...FAILURES},
            },
        },
        ({caller, body}) => issueUserCode(context, caller, body.userId),
    );
};
