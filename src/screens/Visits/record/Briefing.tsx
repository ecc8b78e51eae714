import {useMemo, useState} from 'react';
import {MessageSheet} from '../../../components/customers/MessageSheet';
import {MapView} from '../../../components/map/MapView';
import {Parts} from '../../../components/page/Parts';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {callPhone, openInMaps} from '../../../device/runtime/links';
import {confirmationText} from '../../../factories/visits/visitWording';
import {useSession} from '../../../hooks/useSession';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import {useNavigator} from '../../../navigation/context';
import {placeOf} from '../../../rules/geo';
import {shownStatus} from '../../../rules/visits/status';
import type {VisitFile} from '../../../services/visits/record/visitFile';

export function SiteMap({file: {visit, property, plots}}: {file: VisitFile}) {
    const arrival = visit.checkIn?.position;
    const {shapes, markers} = useMemo(() => {
        const place = placeOf(property);
        const itsPlots = plots.filter(plot => plot.propertyId === property?.id);
        return {
            shapes: [
                ...(property?.boundary ? [{id: property.id, boundary: property.boundary, outline: true}] : []),
                ...itsPlots.flatMap(({id, name, boundary}) => (boundary ? [{id, boundary, label: name}] : [])),
            ],
            markers: [
                ...(place
                    ? [{...place, id: 'place', title: property?.gate ? t('visits.record.gate') : property?.name}]
                    : []),
                ...(arrival ? [{...arrival, id: 'checkIn', title: t('visits.record.checkInNoun')}] : []),
            ],
        };
    }, [property, plots, arrival]);
    return (
        shapes.length + markers.length > 0 && (
            <MapView label={t('visits.record.map')} height={220} shapes={shapes} markers={markers} />
        )
    );
}

/** How to get in, then a card from each area that has something to say before a visit. */
export function Briefing({file}: {file: VisitFile}) {
    const {visit, customer, property, municipality} = file;
    const place = placeOf(property);
    const {go} = useNavigator();
    const {phone} = customer;
    const [isMessaging, setMessaging] = useState(false);
    const names = {customer: customer.name, agent: file.agent.name, organization: useSession().organization.name};
    const isToConfirm = visit.kind === 'visit' && shownStatus(visit, Date.now()) === 'planned';

    return (
        <>
            <Section rows title={t('visits.record.gettingIn')}>
                <Row
                    title={property?.name ?? t('visits.record.noProperty')}
                    subtitle={joinDetails(municipality?.name, !!property?.areaHa && formatArea(property.areaHa))}
                    actions={[
                        place && {
                            label: t('visits.record.navigate'),
                            icon: 'navigation-variant-outline',
                            onPress: () => openInMaps(place, customer.name),
                        },
                    ]}
                    onPress={property ? () => go('Properties/Detail', {id: property.id}) : undefined}>
                    {!!property?.access && <Text variant="bodyMedium">{property.access}</Text>}
                </Row>
                <Row
                    title={phone || customer.name}
                    subtitle={customer.notes}
                    actions={[
                        !!phone && {
                            label: t('visits.record.message'),
                            icon: 'message-text-outline',
                            onPress: () => setMessaging(true),
                        },
                        !!phone && {
                            label: t('visits.record.call'),
                            icon: 'phone-outline',
                            onPress: () => callPhone(phone),
                        },
                    ]}
                    onPress={() => go('Customers/Detail', {id: customer.id})}
                />
            </Section>
            <Parts slot="briefing" props={{customerId: customer.id, visitId: visit.id}} />
            <SiteMap file={file} />
            {isMessaging && (
                <MessageSheet
                    customer={customer}
                    text={isToConfirm ? confirmationText(visit, names) : ''}
                    onClose={() => setMessaging(false)}
                />
            )}
        </>
    );
}
