import {dateColumn} from '../../../factories/sheets/dateColumn';
import {numberColumn} from '../../../factories/sheets/numberColumns';
import type {SheetRow} from '../../../factories/sheets/readTable';
import {choiceColumn, textColumn} from '../../../factories/sheets/textColumns';
import {PRODUCT_CODE_ALIASES} from '../products';
import {CANCELLED, CUSTOMER_COLUMNS, SEASON_COLUMN} from './documents';

export const INVOICE_COLUMNS = {
    erpCode: textColumn(['Invoice', 'Nota fiscal'], {
        required: true,
        carried: true,
        groups: true,
        aliases:
            'erp code, codigo erp, nf, nfe, nf e, nota, fatura, documento, doc, titulo, codigo, code, pedido, order',
        example: '58211',
    }),
    date: dateColumn(['Invoice date', 'Data de emissão'], {
        required: true,
        carried: true,
        aliases: 'emissao, dt emissao, data faturamento, data nota, data nf, data, date, order date, data pedido',
        example: '2026-09-14',
    }),
    ...CUSTOMER_COLUMNS,
    productCode: textColumn(['Product code', 'Código do produto'], {aliases: PRODUCT_CODE_ALIASES, example: '2210'}),
    product: textColumn(['Product', 'Produto'], {
        aliases: 'nome produto, product name, descricao produto, descricao item, descricao, description, insumo, item',
        example: ['Glyphosate 480', 'Glifosato 480'],
    }),
    unit: textColumn(['Sales unit', 'Unidade de venda'], {aliases: 'embalagem, unidade, unit, un, und, unid, um'}),
    quantity: numberColumn(['Quantity', 'Quantidade'], {
        required: true,
        aliases: 'qtd, qtde, qty, quant, quantidade faturada',
        example: 12,
    }),
    price: numberColumn(['Unit price', 'Preço unitário'], {
        aliases: 'valor unitario, valor unit, vlr unit, vlr unitario, vl unit, vl unitario, preco unit, preco, price',
        example: 540,
    }),
    total: numberColumn(['Line total', 'Total do item'], {
        aliases: 'valor total item, valor item, valor liquido, valor total, vlr total, vl total, total, valor, amount',
        example: 6480,
    }),
    dueDate: dateColumn(['Due date', 'Vencimento'], {
        aliases: 'data vencimento, dt vencimento, vencto, due',
        example: '2027-04-30',
    }),
    paidDate: dateColumn(['Paid on', 'Pago em'], {
        aliases:
            'data pagamento, dt pagamento, pagamento, data baixa, baixa, data liquidacao, quitacao, payment date, paid date',
    }),
    paid: numberColumn(['Amount paid', 'Valor pago'], {aliases: 'vlr pago, valor recebido, valor baixado, total pago'}),
    status: choiceColumn(['Status', 'Situação'], {
        choices: {
            open: [
                'Open, invoiced, confirmed, unpaid, overdue, partial',
                'Em aberto, aberto, aberta, faturado, faturada, emitida, autorizada, normal, ativa, confirmado, pendente, vencido, vencida, a vencer, parcial',
            ],
            paid: ['Paid, settled', 'Pago, paga, quitado, quitada, liquidado, liquidada, baixado'],
            cancelled: CANCELLED,
        },
    }),
    orderNumber: textColumn(['Field order', 'Pedido de campo'], {
        aliases: 'pedido crm, crm order, pedido origem, pedido externo, pedido, order',
    }),
    season: SEASON_COLUMN,
};
export type InvoiceRow = SheetRow<typeof INVOICE_COLUMNS>;
