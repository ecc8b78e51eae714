import type {Texts} from './keys';

export const planImport = {
    title: ['Harvest plans', 'Planos de safra'],
    hint: [
        'One row for each crop on a property. Customers, properties and plots that are missing are created, and plans that are already here are updated.',
        'Uma linha por cultura em cada propriedade. Clientes, propriedades e talhões que faltam são criados, e os planos que já existem são atualizados.',
    ],
    plots: ['Plots', 'Talhões'],
    unknownCrop: [
        'The crop “{{name}}” is not in the catalogue, which has: {{crops}}.',
        'A cultura “{{name}}” não está no catálogo, que tem: {{crops}}.',
    ],
    needsPlanting: ['The planting date is missing.', 'Falta a data de plantio.'],
    unusualYield: [
        'A yield of {{value}} kg/ha is far from the usual {{usual}} for {{crop}}. Is it in another unit?',
        'A produtividade de {{value}} kg/ha está longe da usual para {{crop}} ({{usual}}). Ela está em outra unidade?',
    ],
    severalPlots: [
        'This plan covers several plots. Change its area in the plan itself.',
        'Este plano cobre vários talhões. Altere a área no próprio plano.',
    ],
} satisfies Texts;
