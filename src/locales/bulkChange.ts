import type {Texts} from './keys';

export const bulkChange = {
    title: ['Change many plans', 'Alterar vários planos'],
    what: ['What to change', 'O que alterar'],
    kinds: {
        package: ['Package', 'Pacote'],
        cultivar: ['Cultivar', 'Cultivar'],
        price: ['Price', 'Preço'],
        dates: ['Dates', 'Datas'],
    },
    allTowns: ['All municipalities', 'Todos os municípios'],
    allAgents: ['All agents', 'Todos os consultores'],
    days: ['Days later (−7 is a week earlier)', 'Dias a adiar (−7 antecipa uma semana)'],
    badDays: [
        'Give whole days, up to {{limit}} either way.',
        'Informe dias inteiros, até {{limit}} para mais ou para menos.',
    ],
    chooseCrop: ['Choose a crop first.', 'Escolha antes uma cultura.'],
    hint: ['Tap a plan to leave it out.', 'Toque em um plano para deixá-lo de fora.'],
    leftOut: ['Left out', 'De fora'],
    noCultivar: ['No cultivar', 'Sem cultivar'],
    noPackage: ['No package', 'Sem pacote'],
    noInputs: ['No inputs', 'Sem insumos'],
    apply: ['Apply to the plans', 'Aplicar aos planos'],
    yes: ['Apply', 'Aplicar'],
    working: ['Changing the plans', 'Alterando os planos'],
    nothing: ['No plan would change', 'Nenhum plano seria alterado'],
    confirm_one: ['Change {{count}} plan?', 'Alterar {{count}} plano?'],
    confirm_other: ['Change {{count}} plans?', 'Alterar {{count}} planos?'],
    done_one: ['{{count}} plan changed', '{{count}} plano alterado'],
    done_other: ['{{count}} plans changed', '{{count}} planos alterados'],
    putOff_one: ['{{count}} crop that comes next is put off too.', '{{count}} cultura seguinte também é adiada.'],
    putOff_other: [
        '{{count}} crops that come next are put off too.',
        '{{count}} culturas seguintes também são adiadas.',
    ],
    outsideWindow_one: [
        '{{count}} plan will be outside its planting window.',
        '{{count}} plano ficará fora da janela de plantio.',
    ],
    outsideWindow_other: [
        '{{count}} plans will be outside their planting window.',
        '{{count}} planos ficarão fora da janela de plantio.',
    ],
    refusedFor: ['Check the plans of: {{names}}', 'Confira os planos de: {{names}}'],
    reasons: {
        closed: ['Already harvested or lost.', 'Já colhido ou perdido.'],
        planted: ['Already planted.', 'Já plantado.'],
        otherCrop: ['The package is for another crop.', 'O pacote é de outra cultura.'],
        same: ['Already so.', 'Já está assim.'],
    },
} satisfies Texts;
