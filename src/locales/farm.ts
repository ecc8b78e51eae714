import type {Texts} from './keys';

export const farm = {
    signature: {
        empty: ['Sign in the box first.', 'Assine no quadro primeiro.'],
    },
    errors: {
        windowEnd: ['The window must end after it starts.', 'A janela deve terminar depois de começar.'],
        marks: [
            'The check-in and check-out do not match the status of this visit.',
            'O check-in e o check-out não correspondem à situação desta visita.',
        ],
        outBeforeIn: ['The check-out cannot be before the check-in.', 'O check-out não pode ser antes do check-in.'],
        onlySupervisorAssigns: [
            'Only a supervisor can give a visit to someone other than the customer’s agent.',
            'Só um supervisor pode passar uma visita a quem não é o consultor do cliente.',
        ],
        notFieldStaff: ['Choose an active agent or supervisor.', 'Escolha um consultor ou supervisor ativo.'],
        anotherAgentsVisit: ['Only the visit’s own agent can record it.', 'Só o consultor da visita pode registrá-la.'],
        signed: [
            'The grower has signed this record. Remove the signature to change it.',
            'O produtor já assinou este registro. Remova a assinatura para alterá-lo.',
        ],
        doneAhead: [
            'A visit cannot be done on a day that has not come yet.',
            'Uma visita não pode ser realizada em uma data futura.',
        ],
        reviewTooSoon: [
            'A visit can be reviewed once it is done.',
            'A visita só pode ser revisada depois de realizada.',
        ],
    },
} satisfies Texts;
