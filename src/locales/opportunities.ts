import type {Texts} from './keys';

export const opportunities = {
    title: ['Opportunities', 'Oportunidades'],
    empty: ['No open opportunities', 'Nenhuma oportunidade em aberto'],
    emptyHint: [
        'They appear when a harvest plan has inputs that were not yet ordered.',
        'Elas aparecem quando um plano de safra tem insumos ainda não pedidos.',
    ],
    toPlans: ['Go to the harvest plans', 'Ir para os planos de safra'],
    show: ['Show', 'Mostrar'],
    shown: {
        open: ['Still in time', 'Ainda a tempo'],
        gaps: ['Every gap', 'Tudo o que falta'],
        all: ['Ordered too', 'Incluir o já pedido'],
    },
    potential: ['Potential', 'Potencial'],
    sold: ['Sold', 'Vendido'],
    gap: ['Gap', 'Falta vender'],
    needed: ['Planned need', 'Necessidade planejada'],
    ordered: ['Already ordered', 'Já pedido'],
    missing: ['Still to order', 'Falta pedir'],
    neededBy: ['Needed by', 'Necessário até'],
    quantities: ['{{gap}} to order, of {{needed}}', 'Falta pedir {{gap}} de {{needed}}'],
    allOrdered: ['{{ordered}} ordered, of {{needed}}', 'Pedido: {{ordered}} de {{needed}}'],
    by: ['By {{date}}', 'Até {{date}}'],
    now: ['Needed now', 'Já é necessário'],
    passed: ['Time passed', 'Prazo vencido'],
    draftOrder: ['Draft an order', 'Criar pedido'],
    bookVisit: ['Book a visit', 'Agendar visita'],
    booked: ['Visit booked for {{date}}', 'Visita agendada para {{date}}'],
    alreadyBooked: ['A visit for this is already booked for {{date}}', 'Já há visita para isto agendada para {{date}}'],
    orderAdvice: ['Draft an order from the recommendations', 'Criar pedido com as recomendações'],
    nothingToOrder: [
        'No recommendation has a catalogue product, a dose and an area.',
        'Nenhuma recomendação tem produto do catálogo, dose e área.',
    ],
    dueReason: [
        '{{value}} of inputs needed soon and not ordered',
        '{{value}} em insumos para usar em breve, ainda sem pedido',
    ],
} satisfies Texts;
