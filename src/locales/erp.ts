import type {Texts} from './keys';

export const erp = {
    imported: ['Imported', 'Importado'],
    partInvoiced: ['Left to invoice', 'Saldo a faturar'],
    locked: ['This came from the ERP, and is changed there.', 'Este registro veio do ERP e é alterado lá.'],
    weighed: ['The net weight is the weighbridge’s own.', 'O peso líquido é o da própria balança.'],
} satisfies Texts;
