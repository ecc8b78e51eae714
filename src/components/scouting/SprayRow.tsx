import {useState} from 'react';
import {mayWrite} from '../../entities/core/permissions';
import {Customer} from '../../entities/Customer';
import {SprayApplication, sprayApplicationId} from '../../entities/SprayApplication';
import {User} from '../../entities/User';
import {hasTakenPlace, type Visit} from '../../entities/Visit';
import type {Spray} from '../../entities/visitRecord';
import * as wording from '../../factories/visits/sprayWording';
import {useRead, useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {farmsOfCustomer} from '../../services/properties/properties';
import {markApplied} from '../../services/scouting/sprays';
import {today} from '../../services/session/clock';
import {Buttons} from '../controls/Buttons';
import {MessageSheet} from '../customers/MessageSheet';
import {DateField, Form} from '../form';
import {Row} from '../lists/Row';
import {notifyWithUndo} from '../overlays/feedback';
import {removeWithUndo} from '../overlays/removeWithUndo';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';
import {Tags} from '../visits/VisitRow';

interface Props {
    visit: Visit;
    spray: Spray;
    /** Without its buttons, as the grower sees it when signing. */
    isPlain?: boolean;
    onPress?(): unknown;
}

function AppliedSheet({visit, spray, applied, onClose}: Props & {applied?: SprayApplication | null; onClose(): void}) {
    return (
        <Form
            title={wording.sprayTitle(spray)}
            onClose={onClose}
            draftKey={null}
            load={() => ({date: applied?.date ?? today()})}
            save={({date}) => markApplied(visit, spray.id, date)}
            onSaved={undo => notifyWithUndo(t('common.saved'), undo)}>
            <DateField name="date" label={t('sprays.appliedOn')} />
            <Buttons
                quiet
                actions={[
                    applied && {
                        label: t('sprays.notApplied'),
                        destructive: true,
                        onPress: () => removeWithUndo(SprayApplication, applied.id, onClose),
                    },
                ]}
            />
        </Form>
    );
}

export function SprayRow({visit, spray, isPlain, onPress}: Props) {
    const {actor} = useSession();
    const [sheet, setSheet] = useState<'message' | 'applied' | null>(null);
    const applied = useRecord(SprayApplication, sprayApplicationId(spray.id)).data;
    const customer = useRecord(Customer, visit.customerId).data;
    const adviser = useRecord(User, visit.agentId).data;
    const plots = useRead(farmsOfCustomer, visit.customerId).data?.flatMap(farm => farm.plots);
    const onClose = () => setSheet(null);
    const send = {label: t('sprays.send'), icon: 'message-text-outline', onPress: () => setSheet('message')};
    const apply = {label: t('sprays.markApplied'), icon: 'calendar-check-outline', onPress: () => setSheet('applied')};

    return (
        <>
            <Row
                title={wording.sprayTitle(spray)}
                subtitle={joinDetails(plots && wording.whereText(spray, plots), wording.waterText(spray))}
                actions={
                    isPlain || !mayWrite(SprayApplication, actor.role) ? [] : [send, hasTakenPlace(visit) && apply]
                }
                onPress={onPress}>
                {spray.products.map((product, at) => (
                    <Text key={at} variant="bodyMedium">{`${product.productName}: ${wording.doseText(product)}`}</Text>
                ))}
                {[...(isPlain ? wording.tankLines(spray) : []), wording.waitText(spray), spray.note].map(
                    (line, at) => line !== '' && <Hint key={at}>{line}</Hint>,
                )}
                <Tags
                    tags={[
                        applied
                            ? {
                                  label: t('sprays.appliedOnDate', {date: formatDate(applied.date, 'dayMonth')}),
                                  tone: 'good',
                              }
                            : {label: wording.applyByText(spray), tone: spray.applyBy < today() ? 'warning' : 'info'},
                    ]}
                />
            </Row>
            {sheet === 'applied' && <AppliedSheet {...{visit, spray, applied, onClose}} />}
            {sheet === 'message' && customer && plots && adviser && (
                <MessageSheet
                    customer={customer}
                    text={wording.sprayMessage(spray, plots, adviser.name)}
                    onClose={onClose}
                />
            )}
        </>
    );
}
