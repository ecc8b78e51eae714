import type {Texts} from './keys';

export const sampleProjects = {
    yearCosts: ['Crop costs for the year', 'Custeio do ano agrícola'],
    seasonCosts: ['Season’s crop costs', 'Custeio da safra'],
    silo: ['Grain silo and dryer', 'Silo e secador de grãos'],
    allPlots: ['Crop costs, all plots', 'Custeio de todos os talhões'],
    planter: ['Planter with 13 rows', 'Plantadeira de 13 linhas'],
    liming: ['Lime and gypsum', 'Calagem e gessagem'],
    wheatAdvice: ['Advice for the wheat crop', 'Assistência para o trigo'],
    pivot: ['Centre pivot', 'Pivô central'],
    sprayer: ['Self-propelled sprayer', 'Pulverizador autopropelido'],
    tractor: ['Tractor, 145 hp', 'Trator de 145 cv'],
    goodCover: ['Good cover and a clean record.', 'Boa cobertura e bom histórico.'],
    leaseExpired: ['The lease on file had expired.', 'O arrendamento anexado estava vencido.'],
    ownGuarantee: ['The planter itself is the guarantee.', 'A própria plantadeira é a garantia.'],
    noRoom: ['Too little room for a bad year.', 'Pouca folga para um ano ruim.'],
    oldLoan: ['Banco Rural do Oeste, harvester', 'Banco Rural do Oeste, colheitadeira'],
    vegetative: ['Vegetative', 'Vegetativo'],
    notPlanted: ['Not yet planted', 'Ainda não plantada'],
    remarks: [
        'Even stand, and the invoices match the budget.',
        'Estande uniforme, e as notas conferem com o orçamento.',
    ],
    advice: ['Keep scouting weekly.', 'Manter o monitoramento semanal.'],
    invoice: ['Invoice {{number}}', 'Nota fiscal {{number}}'],
} satisfies Texts;
