import {ActionField} from '../../components/actions/ActionField';
import {CustomerField} from '../../components/customers/CustomerField';
import {Figures} from '../../components/detail/Figures';
import {DateField, FieldRow, NumberField, NumberInput, RecordForm, TextField} from '../../components/form';
import {SeasonField} from '../../components/harvest/CropField';
import {Hint} from '../../components/text/Hint';
import {Section} from '../../components/detail/Section';
import {useDocumentForm} from '../../components/trade/useDocumentForm';
import {usePositionIfAny} from '../../components/trade/usePositionIfAny';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {isSubmitted, SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import type {Routes} from '../../navigation/routes';
import {addDays, daysBetween} from '../../rules/dates';
import {headroomOf} from '../../rules/trade/credit';
import {orderTotalCents} from '../../rules/trade/orders';
import {orderForAction} from '../../services/insights/followUp';
import {today} from '../../services/session/clock';
import {readCreditPosition} from '../../services/credit/credit';
import {proposeSeason, submitOrder, USUAL_DELIVERY_DAYS} from '../../services/orders/orders';
import {blankLine, isPriced, LineFields} from './LineFields';

function Headroom({customerId}: {customerId: string}) {
    const {data} = useRead(readCreditPosition, customerId);
    return data && <Hint>{t('orders.headroom', {amount: formatMoney(Math.max(0, headroomOf(data)))})}</Hint>;
}

/** With a due date, the days are counted for the user. */
function TermField({order}: {order: SalesOrder}) {
    const props = {label: t('orders.paymentTerm'), suffix: t('orders.days')};
    const days = order.dueDate && daysBetween(isSubmitted(order) ? order.date : today(), order.dueDate);
    return typeof days === 'number' ? (
        <NumberInput {...props} disabled value={days} onChange={() => {}} />
    ) : (
        <NumberField {...props} name="paymentTermDays" />
    );
}

export default function OrderForm({id, customerId, actionId}: Routes['Orders/Form']) {
    const {user} = useSession();
    const position = usePositionIfAny(!id);
    const {saveWith, onSaved} = useDocumentForm(SalesOrder, id, 'Orders/Detail');
    const place = id ? {} : {position};

    return (
        <RecordForm
            entity={SalesOrder}
            id={id}
            title={t(id ? 'orders.edit' : 'orders.add')}
            initial={async () => ({
                customerId,
                actionId,
                agentId: user.id,
                date: today(),
                deliveryDate: addDays(today(), USUAL_DELIVERY_DAYS),
                season: await proposeSeason(customerId),
                lines: [blankLine()],
                ...(await orderForAction(actionId, customerId)),
            })}
            saveLabel={t('orders.submit')}
            save={(order, changes) =>
                submitOrder(id ? {...changes, id, actionId: order.actionId} : {...order, position})
            }
            alternative={{
                label: t('orders.saveDraft'),
                save: saveWith({...place, status: 'draft', awaitsPriceApproval: false}),
            }}
            onSaved={onSaved}
            figure={({lines}) => (
                <Figures
                    figures={[{label: t('common.total'), value: formatMoney(orderTotalCents(lines.filter(isPriced)))}]}
                />
            )}>
            {(order, form) => (
                <>
                    <Section>
                        <CustomerField
                            disabled={!!id}
                            onChosen={async chosen => form.setValue('season', await proposeSeason(chosen))}
                        />
                        {!!order.customerId && <Headroom customerId={order.customerId} />}
                    </Section>
                    <LineFields lines={order.lines} />
                    <Section title={t('orders.terms')}>
                        <FieldRow>
                            <TermField order={order} />
                            <DateField name="dueDate" label={t('orders.orDueOn')} />
                        </FieldRow>
                        <FieldRow>
                            <DateField name="deliveryDate" label={t('orders.deliveryDate')} />
                            <SeasonField />
                        </FieldRow>
                        <ActionField />
                        <TextField name="notes" label={t('common.notes')} multiline />
                    </Section>
                </>
            )}
        </RecordForm>
    );
}
