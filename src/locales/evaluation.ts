import type {Texts} from './keys';

export const evaluation = {
    title: ['Evaluation', 'Avaliação'],
    hint: [
        'The last 12 months. Tap a figure for its records.',
        'Últimos 12 meses. Toque em um número para ver os registros.',
    ],
    figures: {
        purchases: ['Input purchases', 'Compras de insumos'],
        deliveries: ['Delivered', 'Entregue'],
        deliveryShare: ['Delivery share', 'Participação nas entregas'],
        exposure: ['Open exposure', 'Exposição em aberto'],
        wallet: ['Share of wallet', 'Participação nas compras'],
    },
    before: ['Before: {{value}}', 'Antes: {{value}}'],
    unknown: ['Unknown', 'Desconhecida'],
    notEnoughData: ['Not enough data', 'Sem dados suficientes'],
    basis: {
        outlets: ['Against stated outlets', 'Sobre os destinos declarados'],
        plans: ['Against planned production', 'Sobre a produção planejada'],
    },
    period: ['Period', 'Período'],
    latest: ['Last 12 months', 'Últimos 12 meses'],
    earlier: ['The 12 before', '12 meses anteriores'],
    confirmedOrders: ['Confirmed orders', 'Pedidos confirmados'],
    plannedInputs: ['Inputs in the plans', 'Insumos dos planos'],
    harvests: ['Production in the plans', 'Produção dos planos'],
    otherOutlets: ['Stated for other outlets', 'Declarado para outros destinos'],
    signals: {
        falling: [
            'Purchases are down {{fall}} from {{earlier}} the year before',
            'Compras caíram {{fall}} sobre os {{earlier}} do ano anterior',
        ],
        littleDelivered: [
            '{{crop}} harvested {{date}}, and only {{share}} delivered to us',
            '{{crop}}: colheita em {{date}} e só {{share}} entregue a nós',
        ],
        largeProspect: [
            'A prospect with {{area}}, not yet visited',
            'Cliente potencial com {{area}}, ainda sem visita',
        ],
        creditExpiring: [
            'Credit ends {{ends}}, before planting on {{planting}}',
            'O crédito vence em {{ends}}, antes do plantio em {{planting}}',
        ],
    },
    classes: {
        proposed: ['Proposed class', 'Classe proposta'],
        title: ['Classes by potential', 'Classes por potencial'],
        hint: [
            'Potential is the value of the inputs in this season’s plans. The first 80% of it is A, the next 15% B and the rest C. Tap a letter to override.',
            'O potencial é o valor dos insumos nos planos desta safra. Os primeiros 80% são A, os 15% seguintes B e o resto C. Toque em uma letra para alterar.',
        ],
        change: ['{{potential}} · now {{class}}', '{{potential}} · hoje {{class}}'],
        accept_one: ['Accept {{count}} change', 'Aceitar {{count}} mudança'],
        accept_other: ['Accept {{count}} changes', 'Aceitar {{count}} mudanças'],
        empty: ['No class to propose', 'Nenhuma classe a propor'],
        emptyHint: [
            'Classes follow from harvest plans with inputs.',
            'As classes vêm dos planos de safra com insumos.',
        ],
    },
    glance: {
        title: ['Season at a glance', 'Resumo da safra'],
        byProduct: ['By product', 'Por produto'],
        byAgent: ['By agent', 'Por consultor'],
        grain: ['Expected against delivered', 'Previsto e entregue'],
        openPlans: ['Plans of {{crop}}', 'Planos de {{crop}}'],
        deliveredOf: ['{{delivered}} of {{expected}}', '{{delivered}} de {{expected}}'],
        converted: ['Prospects converted', 'Clientes convertidos'],
        prospectsLeft: ['{{count}} still prospects', '{{count}} ainda potenciais'],
        noneConverted: ['No prospect became active this season', 'Nenhum cliente potencial ficou ativo nesta safra'],
        coverage: ['Visit coverage', 'Cobertura de visitas'],
        covered: [
            '{{covered}} of {{customers}} seen within their cadence',
            '{{covered}} de {{customers}} visitados dentro da frequência',
        ],
    },
} satisfies Texts;
