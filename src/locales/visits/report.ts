import type {Texts} from '../keys';

export const report = {
    title: ['Visit report', 'Relatório de visita'],
    callTitle: ['Call report', 'Relatório de atendimento'],
    logo: ['Logo', 'Logotipo'],
    logoHint: ['Printed on visit reports.', 'Sai nos relatórios de visita.'],
    grower: ['Grower', 'Produtor'],
    adviser: ['Adviser', 'Responsável técnico'],
    assessment: ['Assessment', 'Avaliação'],
    cropAndStage: ['Crop and stage', 'Cultura e estádio'],
    lookedAt: ['Pest or problem', 'Praga ou problema'],
    advice: ['Product and instructions', 'Produto e orientação'],
    afterSigning: ['Added or changed after signing', 'Incluído ou alterado após a assinatura'],
    step: ['What was agreed', 'O que foi combinado'],
    photo: ['Photo {{number}}', 'Foto {{number}}'],
    signedAt: ['Signed on screen, {{time}}', 'Assinado na tela em {{time}}'],
    footer: [
        'Technical advice. Not a legal prescription.',
        'Orientação técnica. Não vale como receituário agronômico.',
    ],
    notAPrescription: [
        'This report is technical advice and is not a legal prescription. Where the law requires a prescription to buy or apply a product, get one first, and always follow the product’s label.',
        'Este relatório é uma orientação técnica e não substitui o receituário agronômico. Quando a lei exigir receita para comprar ou aplicar um produto, obtenha-a antes e siga sempre o rótulo e a bula.',
    ],
} satisfies Texts;
