import type {Texts} from './keys';

export const waiting = {
    forYou: ['Waiting for you', 'Aguardando você'],
    forOthers: ['Waiting for others', 'Aguardando outras pessoas'],
    proposals: ['Pending credit proposals', 'Propostas de crédito pendentes'],
    pendingOrders: ['Orders pending credit', 'Pedidos aguardando crédito'],
    prices: ['Prices to approve', 'Preços a aprovar'],
    trips: ['Trips to approve', 'Viagens a aprovar'],
    rejectedTrips: ['Trips to correct', 'Viagens a corrigir'],
    refusedPrices: ['Orders with refused prices', 'Pedidos com preço recusado'],
    rejectedCredit: ['Rejected credit proposals', 'Propostas de crédito recusadas'],
} satisfies Texts;
