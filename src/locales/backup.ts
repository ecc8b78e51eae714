import type {Texts} from './keys';

export const backup = {
    title: ['Backup and restore', 'Backup e restauração'],
    backUp: ['Back up now', 'Fazer backup agora'],
    backingUp: ['Writing the backup', 'Gravando o backup'],
    never: ['No backup yet', 'Nenhum backup ainda'],
    today: ['Backed up today', 'Backup feito hoje'],
    age_one: ['Backed up {{count}} day ago', 'Backup feito há {{count}} dia'],
    age_other: ['Backed up {{count}} days ago', 'Backup feito há {{count}} dias'],
    onlyCopy: ['This device holds the only copy of your data.', 'Este aparelho tem a única cópia dos seus dados.'],
    synced: [
        'The server keeps your synced records. A backup also holds what has not been sent yet.',
        'O servidor guarda os registros sincronizados. O backup inclui também o que ainda não foi enviado.',
    ],
    contents: [
        'One file with every record, photo and document, and no passwords. It is not encrypted, so keep it somewhere private and off this device.',
        'Um arquivo com todos os registros, fotos e documentos, sem senhas. Ele não é criptografado: guarde-o em local reservado, fora deste aparelho.',
    ],
    partial: [
        'Your backup holds only your own customers. A full one is made by an administrator, supervisor or analyst.',
        'Seu backup inclui só os seus clientes. O completo é feito por um administrador, supervisor ou analista.',
    ],
    made: ['Backup made: {{contents}}.', 'Backup feito: {{contents}}.'],
    records_one: ['{{count}} record', '{{count}} registro'],
    records_other: ['{{count}} records', '{{count}} registros'],
    files_one: ['{{count}} file', '{{count}} arquivo'],
    files_other: ['{{count}} files', '{{count}} arquivos'],
    missingFiles_one: [
        '{{count}} attachment is not on this device and was left out.',
        '{{count}} anexo não está neste aparelho e ficou de fora.',
    ],
    missingFiles_other: [
        '{{count}} attachments are not on this device and were left out.',
        '{{count}} anexos não estão neste aparelho e ficaram de fora.',
    ],
    mayBeCleared: [
        'This browser may clear the app’s data when the disk runs low. Install the app from the address bar, and back up often.',
        'Este navegador pode apagar os dados do aplicativo se faltar espaço. Instale-o pela barra de endereços e faça backups com frequência.',
    ],
    restoreTitle: ['Restore a backup', 'Restaurar um backup'],
    restoreHint: [
        'Brings back what is missing here. Newer work is kept, and you see what will change first.',
        'Traz de volta o que falta aqui. O que for mais recente é mantido, e você vê antes o que vai mudar.',
    ],
    restoreFreshHint: [
        'Sets your organisation up on this device, from a backup made on any phone or notebook.',
        'Instala sua organização neste aparelho, a partir de um backup feito em qualquer celular ou notebook.',
    ],
    adminRestores: ['Only an administrator can restore a backup.', 'Só um administrador pode restaurar um backup.'],
    choose: ['Choose backup file', 'Escolher arquivo de backup'],
    chooseHint: ['Look for a file ending in .fieldcrm.zip', 'Procure um arquivo terminado em .fieldcrm.zip'],
    checking: ['Checking the backup', 'Conferindo o backup'],
    restoring: ['Restoring', 'Restaurando'],
    restore: ['Restore', 'Restaurar'],
    restored: ['Backup restored', 'Backup restaurado'],
    madeAt: ['Made on', 'Feito em'],
    madeBy: ['Made by', 'Feito por'],
    holds: ['Holds', 'Contém'],
    changes: ['What will change', 'O que vai mudar'],
    outcomes: {
        added: ['Records to add', 'Registros a incluir'],
        updated: ['Newer in the backup, to be replaced here', 'Mais recentes no backup, a substituir aqui'],
        kept: ['Changed since the backup, to be kept', 'Alterados depois do backup, a manter'],
        same: ['Already the same', 'Já iguais'],
        files: ['Photos and documents to add', 'Fotos e documentos a incluir'],
    },
    nothingNew: [
        'This device already has everything in this backup.',
        'Este aparelho já tem tudo o que há neste backup.',
    ],
    isPartial: [
        'An agent made this backup, so it holds only that agent’s customers.',
        'Este backup foi feito por um consultor e contém só os clientes dele.',
    ],
    wasSynced: [
        'This organisation syncs with a server. To keep syncing, sign in first and restore from More. Restoring here makes a separate copy on this device.',
        'Esta organização sincroniza com um servidor. Para continuar sincronizando, entre na sua conta e restaure em Mais. Restaurar aqui cria uma cópia separada neste aparelho.',
    ],
    newPassword: ['New password', 'Nova senha'],
    passwordHint: [
        'A backup holds no passwords. Set this administrator’s now, and the others’ later under Users.',
        'O backup não contém senhas. Defina agora a deste administrador e, depois, as dos demais em Usuários.',
    ],
    notABackup: [
        'This file is not a Field CRM backup, or its download was cut short. Nothing was changed.',
        'Este arquivo não é um backup do Field CRM, ou o download ficou incompleto. Nada foi alterado.',
    ],
    damaged: [
        'This backup is damaged. Nothing was changed. Copy it again, or use another one.',
        'Este backup está danificado. Nada foi alterado. Copie-o de novo ou use outro.',
    ],
    newerVersion: [
        'A newer version of the app made this backup. Nothing was changed. Update the app and try again.',
        'Este backup foi feito por uma versão mais nova. Nada foi alterado. Atualize o aplicativo e tente de novo.',
    ],
    otherOrganization: [
        'This backup is of another organisation, {{name}}. Sign out to restore it.',
        'Este backup é de outra organização, {{name}}. Saia da sua conta para restaurá-lo.',
    ],
    otherUser: [
        'Only {{name}}, who made this backup, or an administrator can restore it.',
        'Só {{name}}, que fez este backup, ou um administrador pode restaurá-lo.',
    ],
    alreadyHere: [
        '{{name}} is already on this device. Sign in, then restore from More.',
        '{{name}} já está neste aparelho. Entre na sua conta e restaure em Mais.',
    ],
    syncFirst: [
        'Connect to the server first, so that only what it lacks is restored.',
        'Conecte-se ao servidor primeiro, para restaurar só o que falta nele.',
    ],
    tooLarge: [
        'A backup can hold up to {{megabytes}} MB and {{files}} files, and this one is larger.',
        'Um backup comporta até {{megabytes}} MB e {{files}} arquivos, e este passa disso.',
    ],
} satisfies Texts;
