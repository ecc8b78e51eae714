import type {Texts} from './keys';

export const projects = {
    errors: {
        itemTwice: ['This document is already on the list.', 'Este documento já está na lista.'],
        budgetTooLarge: [
            'The budget is too large. Check the quantities and prices.',
            'O orçamento é grande demais. Confira as quantidades e os preços.',
        ],
        signedBeforeAnswer: [
            'The contract cannot be signed before the answer.',
            'O contrato não pode ser assinado antes da resposta.',
        ],
        explainFunds: ['Say what was not as planned.', 'Diga o que não saiu como previsto.'],
        sourcesDiffer: [
            'Own and financed funds add up to {{sum}}, but the budget is {{budget}}.',
            'Os recursos próprios e financiados somam {{sum}}, mas o orçamento é de {{budget}}.',
        ],
        noContract: ['Record the signed contract first.', 'Registre primeiro o contrato assinado.'],
        notApproved: [
            'This can only be recorded on an approved project.',
            'Isto só pode ser registrado em um projeto aprovado.',
        ],
        paperSubmitted: [
            'This document was submitted with “{{title}}”, so it stays as it is. Add a new one instead.',
            'Este documento foi enviado com “{{title}}” e fica como está. Inclua um novo.',
        ],
        aboveApproved: [
            'The approved project asks for {{limit}} at most.',
            'O projeto aprovado pede no máximo {{limit}}.',
        ],
        belowDisbursed: [
            '{{amount}} has already been disbursed under this contract.',
            'Já foram liberados {{amount}} neste contrato.',
        ],
        aboveContract: ['The contract has {{limit}} left to disburse.', 'Restam {{limit}} a liberar neste contrato.'],
        visitNotMade: ['Make the inspection visit before its report.', 'Faça a visita de vistoria antes do laudo.'],
        tooManyFiles: [
            '{{name}} was left out: {{limit}} files at most.',
            '{{name}} ficou de fora: no máximo {{limit}} arquivos.',
        ],
    },
    gaps: {
        budget: ['The budget is empty.', 'O orçamento está vazio.'],
        crops: ['It has no crop to finance.', 'Não há cultura a financiar.'],
        technicalPlan: ['The technical plan is empty.', 'O plano técnico está vazio.'],
        loan: ['The amount to finance and its terms are not set.', 'Faltam o valor a financiar e as condições.'],
        document: ['Missing document: {{name}}.', 'Falta o documento: {{name}}.'],
        expired: ['Expired document: {{name}}.', 'Documento vencido: {{name}}.'],
    },
} satisfies Texts;
