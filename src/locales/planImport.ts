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
    fewPlants: [
        '{{value}} plants a hectare is very few. Is it in thousands, or per metre?',
        '{{value}} plantas por hectare é muito pouco. Está em milhares, ou por metro?',
    ],
    unknownPackage: ['{{crop}} has no package named “{{name}}”.', '{{crop}} não tem pacote com o nome “{{name}}”.'],
    twinPlots: [
        'Two plots of this property are named “{{name}}”. Rename one of them.',
        'Dois talhões desta propriedade se chamam “{{name}}”. Renomeie um deles.',
    ],
    keptDates: [
        'Dates that a recorded planting or harvest has moved are kept, though the sheet gives others.',
        'As datas alteradas por um plantio ou colheita já registrados são mantidas, embora a planilha traga outras.',
    ],
    lookalikes: {
        title: ['Rows that resemble a stored plan', 'Linhas parecidas com um plano existente'],
        why: [
            'Row {{row}} may revise a plan that is here, or be another field. Check what will be replaced.',
            'A linha {{row}} pode ser a revisão de um plano existente ou outra lavoura. Confira o que será substituído.',
        ],
        bySize: [
            'Revise it if the areas are close, or do not both fit',
            'Revisar se as áreas forem próximas ou não couberem juntas',
        ],
        revised: ['Always revise it', 'Sempre revisar'],
        added: ['Add them as other fields', 'Incluir como outras lavouras'],
    },
    severalPlots: [
        'This plan covers several plots. Change its area in the plan itself.',
        'Este plano cobre vários talhões. Altere a área no próprio plano.',
    ],
} satisfies Texts;
