import * as protocol from '../../src/entities/sync/protocol';
import {issueUserCode, mailResetCodes, register, resetPassword, signIn} from '../accounts';
import {countAttempt, limited} from '../accounts/attempts';
import {FAILURES, OPEN, type Routes, SIGNED_IN} from './shared';

const admits = {security: OPEN, response: {200: protocol.accessReply, ...FAILURES}};

export const accountRoutes: Routes = async (app, {context}) => {
    app.post(
        '/register',
        {schema: {summary: 'Register an organisation with a contract code', body: protocol.registerRequest, ...admits}},
        ({body, ip}) =>
            limited(context, {kind: 'register', email: body.email, address: ip}, () => register(context, body)),
    );

    app.post('/sign-in', {schema: {summary: 'Sign in', body: protocol.signInRequest, ...admits}}, ({body, ip}) =>
        limited(context, {kind: 'signIn', email: body.email, address: ip}, () => signIn(context, body)),
    );

    app.post(
        '/reset',
        {schema: {summary: 'Set a password with a one-time code', body: protocol.resetRequest, ...admits}},
        ({body, ip}) =>
            limited(context, {kind: 'reset', email: body.email, address: ip}, () => resetPassword(context, body)),
    );

    app.post(
        '/reset-code',
        {
            schema: {
                summary: 'Ask for a one-time code by e-mail',
                security: OPEN,
                body: protocol.resetCodeRequest,
                response: {200: protocol.resetCodeReply, ...FAILURES},
            },
        },
        async ({body: {email}, ip, log}) => {
            await countAttempt(context, {kind: 'mail', email, address: ip});
            // Not awaited: the reply must not be slower for an address that exists.
            setImmediate(() => mailResetCodes(context, email).catch(err => log.error({err}, 'a code was not mailed')));
            return {sendsEmail: !!context.sendResetCode};
        },
    );

    app.post(
        '/user-code',
        {
            schema: {
                summary: 'As an administrator, issue a one-time code for a user',
                security: SIGNED_IN,
                body: protocol.userCodeRequest,
                response: {200: protocol.userCodeReply, ...FAILURES},
            },
        },
        ({caller, body}) => issueUserCode(context, caller, body.userId),
    );
};
