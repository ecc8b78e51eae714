import type {Texts} from './keys';

export const sync = {
    errors: {
        badRequest: ['The server could not read the request.', 'O servidor não entendeu a solicitação.'],
        badCode: ['This code is wrong, used or expired.', 'Este código está errado, já foi usado ou expirou.'],
        badContract: [
            'This contract code is wrong or already used.',
            'Este código de contrato está errado ou já foi usado.',
        ],
        badCredentials: ['The e-mail or the password is wrong.', 'E-mail ou senha incorretos.'],
        alreadyRegistered: [
            'This organisation is already on that server. Sign in to it instead.',
            'Esta organização já está nesse servidor. Entre com sua conta.',
        ],
        uploadPending: [
            'Your administrator’s first upload is not finished. Try again when it is.',
            'O primeiro envio do administrador ainda não terminou. Tente de novo depois.',
        ],
        userNotSynced: [
            'The server has no such active user yet. Sync, then try again.',
            'O servidor ainda não tem este usuário ativo. Sincronize e tente de novo.',
        ],
        tooManyAttempts: ['Too many attempts. Wait 15 minutes.', 'Muitas tentativas. Aguarde 15 minutos.'],
        tooLarge: ['This is too large for the server.', 'Isto é grande demais para o servidor.'],
        signInAgain: ['Sign in again to go on syncing.', 'Entre de novo para continuar sincronizando.'],
        updateApp: [
            'This app is too old for the server. Update it; your work is kept.',
            'Este aplicativo é antigo demais para o servidor. Atualize-o; seus dados serão mantidos.',
        ],
        updateServer: [
            'The server is older than this app and must be updated. Your work is kept.',
            'O servidor é mais antigo que este aplicativo e precisa ser atualizado. Seus dados serão mantidos.',
        ],
        restored: ['The server was restored from a backup.', 'O servidor foi restaurado de um backup.'],
        serverFailed: ['The server ran into a problem.', 'O servidor encontrou um problema.'],
        unreachable: ['The server cannot be reached.', 'Não foi possível acessar o servidor.'],
        notOurServer: [
            'Something other than a Field CRM server answered. Check the address, or sign in to the Wi-Fi.',
            'Quem respondeu não foi um servidor do Field CRM. Confira o endereço ou faça login no Wi-Fi.',
        ],
        address: [
            'Type an address such as https://crm.example.com.',
            'Digite um endereço como https://crm.exemplo.com.br.',
        ],
        plainHttp: [
            'Use an https:// address. Plain http:// would expose your password.',
            'Use um endereço https://. O http:// simples exporia sua senha.',
        ],
    },
} satisfies Texts;
