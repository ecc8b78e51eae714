import type {Plot} from '../../src/entities';
import {type Device, PRODUCT_ID} from './devices';

export const visitTo = (customer: {id: string}, agent: Device) => ({
    customerId: customer.id,
    agentId: agent.id,
    date: '2025-01-04',
    zone: 'America/Sao_Paulo',
});

export const taskFor = (customer: {id: string}, text = 'Send the quote') => ({
    customerId: customer.id,
    text,
    dueDate: '2025-01-11',
});

export const VISITED = {status: 'done', checkIn: {time: 1000}, checkOut: {time: 2000}} as const;

export const orderFor = (customer: {id: string}, agent: Device, bags: number) => ({
    ...{customerId: customer.id, agentId: agent.id, status: 'pending_credit' as const},
    ...{date: '2025-01-04', deliveryDate: '2025-01-11', season: '2024/25'},
    lines: [{productId: PRODUCT_ID, quantity: bags, unitPriceCents: 100_00}],
});

export const proposalFor = (customer: {id: string}, agent: Device, amountCents: number) => ({
    ...{customerId: customer.id, agentId: agent.id, status: 'submitted' as const},
    ...{date: '2025-01-04', termDays: 180, amountCents},
});

export const approvalBy = (analyst: Device) => ({
    status: 'approved' as const,
    decidedBy: analyst.id,
    decidedAt: Date.now(),
});

export const planOn = ({id, customerId, propertyId, areaHa}: Plot, crop: {id: string}) => ({
    ...{customerId, propertyId, areaHa, plots: [{plotId: id, areaHa}], cropId: crop.id, season: '2026/27'},
    ...{yieldKgHa: 3500, plantDate: '2026-10-01', harvestDate: '2027-01-29'},
});
