import type {Texts} from './keys';

export const finance = {
    errors: {
        dueAfterRelease: ['Choose a day after the release.', 'Escolha um dia depois da liberação.'],
        termTooLong: ['A loan can run for {{limit}} months at most.', 'O prazo máximo é de {{limit}} meses.'],
        graceTooLong: ['The grace must be shorter than the term.', 'A carência deve ser menor que o prazo.'],
        wholePeriods: ['Use a multiple of {{months}} months.', 'Use um múltiplo de {{months}} meses.'],
        aboveCeiling: ['The credit line’s ceiling is {{limit}}.', 'O teto da linha de crédito é {{limit}}.'],
        aboveShare: [
            'The credit line finances up to {{share}}% of the budget: {{limit}}.',
            'A linha financia até {{share}}% do orçamento: {{limit}}.',
        ],
        beyondLineTerm: [
            'The credit line allows a term of {{limit}} months at most.',
            'A linha permite prazo de até {{limit}} meses.',
        ],
        beyondLineGrace: [
            'The credit line allows {{limit}} months of grace at most.',
            'A linha permite até {{limit}} meses de carência.',
        ],
        notLineRate: ['The credit line’s rate is {{rate}}% a year.', 'A taxa da linha é de {{rate}}% ao ano.'],
        outsideLineDates: [
            'The credit line is not open on the release date.',
            'A linha não está vigente na data da liberação.',
        ],
        wrongLine: [
            'This credit line is not available for this kind of project.',
            'Esta linha não está disponível para este tipo de projeto.',
        ],
        lineEndsFirst: ['The last day cannot come before the first.', 'O último dia não pode vir antes do primeiro.'],
        unreadableCases: [
            '{{name}} is not a file of loans and cash flows. {{detail}}',
            '{{name}} não é um arquivo de financiamentos e fluxos de caixa. {{detail}}',
        ],
        noCases: ['It has no “schedules”, “irr” or “npv”.', 'Ele não tem “schedules”, “irr” nem “npv”.'],
    },
} satisfies Texts;
