import type {Texts} from './keys';

export const harvest = {
    statuses: {
        planned: ['Planned', 'Planejado'],
        planted: ['Planted', 'Plantado'],
        harvested: ['Harvested', 'Colhido'],
        lost: ['Lost', 'Perdido'],
    },
    causes: {
        fieldCount: ['Field count', 'Contagem no campo'],
        goodWeather: ['Good weather', 'Clima favorável'],
        drought: ['Drought', 'Estiagem'],
        excessRain: ['Too much rain', 'Excesso de chuva'],
        frost: ['Frost', 'Geada'],
        hail: ['Hail', 'Granizo'],
        pests: ['Pests', 'Pragas'],
        disease: ['Disease', 'Doenças'],
        weeds: ['Weeds', 'Plantas daninhas'],
        poorStand: ['Poor stand', 'Falha de estande'],
        other: ['Other', 'Outra'],
    },
    stageDue: ['{{crop}} at {{stage}} on {{property}}', '{{crop}} em {{stage}} · {{property}}'],
    copy: {
        alreadyPlanned: ['Already planned for this season.', 'Já está planejado nesta safra.'],
        cropRetired: ['This crop is no longer in use.', 'Esta cultura está desativada.'],
    },
    errors: {
        harvestBeforePlanting: ['The harvest must come after the planting.', 'A colheita deve ser depois do plantio.'],
        lostBeforePlanting: ['The loss cannot come before the planting.', 'A perda não pode ser antes do plantio.'],
        farFromSeason: [
            'This date is over a year away from season {{season}}. Check the year.',
            'Esta data está a mais de um ano da safra {{season}}. Confira o ano.',
        ],
        overArea: [
            '{{land}} has {{limit}} ha, and this plan asks for {{area}} ha.',
            '{{land}} tem {{limit}} ha, e este plano pede {{area}} ha.',
        ],
        landTaken: [
            '{{land}} has {{limit}} ha, and only {{free}} ha are free on these dates. In the way: {{plans}}.',
            '{{land}} tem {{limit}} ha, e só {{free}} ha estão livres nessas datas. Já ocupam a área: {{plans}}.',
        ],
        future: ['This day has not come yet.', 'Este dia ainda não chegou.'],
        beforePlanting: ['This is before the planting.', 'Esta data é anterior ao plantio.'],
        nextCropStuck: [
            'The next crop cannot be put off. {{reason}}',
            'Não é possível adiar a próxima cultura. {{reason}}',
        ],
        foreignPlot: ['Choose plots of this property.', 'Escolha talhões desta propriedade.'],
        perennialTwice: [
            'A perennial has one plan a season, and this land already has one.',
            'Uma cultura perene tem um plano por safra, e esta área já tem um.',
        ],
        hasPlans: [
            'It has harvest plans. Move or delete them first.',
            'Há planos de safra nesta área. Mova ou exclua os planos antes.',
        ],
    },
} satisfies Texts;
