import type {Texts} from './keys';

export const erp = {
    imported: ['Imported', 'Importado'],
    partInvoiced: ['Left to invoice', 'Saldo a faturar'],
    locked: ['This came from the ERP, and is changed there.', 'Este registro veio do ERP e é alterado lá.'],
    weighed: ['The net weight is the weighbridge’s own.', 'O peso líquido é o da própria balança.'],
    codeTaken: ['Another record already has this code.', 'Outro cadastro já tem este código.'],
    dryRun: ['This was a dry run. Nothing was kept.', 'Isto foi uma simulação. Nada foi gravado.'],
    deleted: ['Deleted', 'Excluído'],
    customerCode: ['Customer code', 'Código do cliente'],
    productCode: ['Product code', 'Código do produto'],
    amountPaid: ['Amount paid', 'Valor pago'],
    recordId: ['Record ID', 'ID do registro'],
    needsOneOf: [
        'The file needs one of these columns: {{titles}}.',
        'O arquivo precisa de uma destas colunas: {{titles}}.',
    ],
    unknownCustomer: [
        '“{{name}}” is not a customer here. Import the customers first.',
        '“{{name}}” não é cliente aqui. Importe os clientes primeiro.',
    ],
    secondCodes: ['Further ERP codes', 'Outros códigos no ERP'],
    secondCodesHint: [
        'Some tax IDs have several codes. Each is one customer, known to imports by any of its codes and exported with the first.',
        'Alguns CPFs/CNPJs têm vários códigos. Cada um é um só cliente, reconhecido por qualquer código e exportado com o primeiro.',
    ],
    pointKept: [
        'Positions taken by GPS in the field are kept in place of the file’s.',
        'As posições marcadas por GPS no campo são mantidas no lugar das do arquivo.',
    ],
    confirmHint: [
        'If the queried figures are right, run it again with --confirm.',
        'Se os valores questionados estiverem certos, execute de novo com --confirm.',
    ],
    repeats: ['This repeats row {{row}}.', 'Esta linha repete a linha {{row}}.'],
    leftOutWith: [
        'Left out with row {{row}}, which has the same number.',
        'Fica de fora com a linha {{row}}, que tem o mesmo número.',
    ],
    usersHint: [
        'One row for each user, known by their e-mail. Without a role they are field agents. Each then needs a one-time code to set a password.',
        'Uma linha por usuário, identificado pelo e-mail. Sem perfil, entra como consultor. Depois, cada um precisa de um código para criar a senha.',
    ],
    orders: {
        title: ['Invoices', 'Notas fiscais'],
        action: ['Import invoices', 'Importar notas fiscais'],
        hint: [
            'One row for each line of an invoice, with its customer, product and price or total. Prices and credit are not checked again, and an order taken in the field becomes its invoice.',
            'Uma linha por item da nota, com cliente, produto e preço ou total. Preço e crédito não são reavaliados, e o pedido tirado no campo passa a ser a sua nota.',
        ],
        merged: ['Orders joined to earlier invoices', 'Pedidos unidos a notas anteriores'],
        movedTo: ['What invoice {{code}} covers is counted there.', 'O que a nota {{code}} cobre é contado nela.'],
        newProducts: [
            'Some products are not in the catalogue, and are added as inactive.',
            'Alguns produtos não estão no catálogo e entram como inativos.',
        ],
        unknownProduct: [
            'No product has the code “{{code}}”. Import the products first, or give its name.',
            'Nenhum produto tem o código “{{code}}”. Importe os produtos primeiro ou informe o nome.',
        ],
        badAmounts: [
            'A line needs a quantity above 0, and a price or total. For a return, send the original invoice with what was kept.',
            'O item precisa de quantidade acima de 0 e de preço ou total. Em devoluções, envie a nota original com o que ficou.',
        ],
        twoDates: [
            'Row {{row}} gives this invoice another date.',
            'A linha {{row}} informa outra data para esta nota.',
        ],
        otherDate: [
            'This customer has an invoice of {{date}} with this number. Does this one replace it?',
            'Este cliente tem uma nota de {{date}} com este número. Esta a substitui?',
        ],
        oddTotal: [
            'The total is {{statedCents}}, but quantity × price is {{grossCents}}.',
            'O total é {{statedCents}}, mas quantidade × preço dá {{grossCents}}.',
        ],
        allUnpaid: [
            'The file says nothing of payments. New invoices count as owed until their payments are imported.',
            'O arquivo não traz pagamentos. As novas notas ficam em aberto até os pagamentos serem importados.',
        ],
    },
    payments: {
        title: ['Payments', 'Pagamentos'],
        action: ['Import payments', 'Importar pagamentos'],
        hint: [
            'One row for each payment of an imported invoice. Without an amount, it is paid in full.',
            'Uma linha por pagamento de nota importada. Sem valor, a nota fica quitada.',
        ],
        undated: [
            'Rows with no payment date are still open, and change nothing.',
            'Linhas sem data de pagamento estão em aberto e não alteram nada.',
        ],
        cancelled: [
            'Payments of cancelled invoices change nothing.',
            'Pagamentos de notas canceladas não alteram nada.',
        ],
        tooMuch: [
            'This is far more than the invoice’s {{totalCents}}. Is it right?',
            'Isto é muito mais que os {{totalCents}} da nota. Está certo?',
        ],
        noAmount: [
            'Other rows have an amount, and this one has none. Was the invoice paid in full?',
            'As outras linhas têm valor, e esta não. A nota foi quitada?',
        ],
        unknown: [
            'Invoice {{code}} is not here. Import the invoices first.',
            'A nota {{code}} não está aqui. Importe as notas primeiro.',
        ],
        whose: [
            'Several customers have an invoice {{code}}. Add the customer.',
            'Vários clientes têm a nota {{code}}. Informe o cliente.',
        ],
    },
    receipts: {
        action: ['Import receipts', 'Importar romaneios'],
        hint: [
            'One row for each ticket, with its number, its customer and the net weight after discounts. A receipt typed in the field is corrected, not doubled.',
            'Uma linha por tíquete, com número, cliente e peso líquido após os descontos. O romaneio digitado no campo é corrigido, sem duplicar.',
        ],
        needsNumber: [
            'A receipt needs its ticket number or ERP code.',
            'O romaneio precisa do número do tíquete ou do código no ERP.',
        ],
        unknownWarehouse: [
            '“{{name}}” is not a warehouse here, so its receipts have none.',
            '“{{name}}” não é um armazém cadastrado; seus romaneios ficam sem armazém.',
        ],
        unitBySize: [
            'The header names no unit, so it was taken from the size of the figures.',
            'O cabeçalho não informa a unidade; ela foi deduzida do tamanho dos números.',
        ],
    },
    credit: {
        title: ['Approved credit', 'Crédito aprovado'],
        action: ['Import approved credit', 'Importar crédito aprovado'],
        hint: [
            'One row for each credit that is already approved, with its customer and its last day or term. It is not scored again.',
            'Uma linha por crédito já aprovado, com o cliente e a validade ou o prazo. Ele não é pontuado de novo.',
        ],
    },
    boundaries: {
        title: ['Farm boundaries', 'Contornos das propriedades'],
        action: ['Import farm boundaries', 'Importar contornos das propriedades'],
        hint: [
            'One file for all your farms. Each boundary goes to the property with its code or registry number, else by its owner’s tax ID or the property’s point.',
            'Um arquivo para todas as propriedades. Cada contorno vai para a que tem o mesmo código, CAR ou matrícula; senão, pelo CPF/CNPJ do dono ou pelo ponto da propriedade.',
        ],
        unusable: ['{{why}}', '{{why}}'],
        oneLayer: [
            'The file has {{layers}} layers, and only “{{name}}” was read.',
            'O arquivo tem {{layers}} camadas, e só “{{name}}” foi lida.',
        ],
        none: [
            '“{{name}}” matches no property by number, owner or point.',
            '“{{name}}” não corresponde a nenhuma propriedade por número, dono ou ponto.',
        ],
        several: [
            '“{{name}}” could be any of these: {{farms}}.',
            '“{{name}}” pode ser qualquer uma destas: {{farms}}.',
        ],
        rivals: [
            'Another boundary in the file also matches {{farm}}.',
            'Outro contorno do arquivo também corresponde a {{farm}}.',
        ],
        oddArea: [
            '{{farm}} has {{known}}, and this boundary {{drawn}}.',
            '{{farm}} tem {{known}}, e este contorno {{drawn}}.',
        ],
    },
} satisfies Texts;
