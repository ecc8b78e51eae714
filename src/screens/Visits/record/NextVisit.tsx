import {useState} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {Section} from '../../../components/detail/Section';
import {DateField, Form, TextField} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import {hasTakenPlace, mayRecord} from '../../../entities/Visit';
import {useSession} from '../../../hooks/useSession';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {bookNextVisit, proposeReturn} from '../../../services/visits/record/nextVisit';
import type {VisitFile} from '../../../services/visits/record/visitFile';

async function book(file: VisitFile, details: Parameters<typeof bookNextVisit>[1]) {
    const undo = await bookNextVisit(file, details);
    notifyWithUndo(t('visits.record.nextBooked', {date: formatDate(details.date, 'weekdayDayMonth')}), undo);
}

/** Proposes to come back before the visit that is booked, when a finding calls for it. */
export function EarlierReturn({file}: {file: VisitFile}) {
    const {visit, nextVisit} = file;
    const {actor} = useSession();
    const {date, finding} = proposeReturn(file);
    if (!finding || !hasTakenPlace(visit) || !mayRecord(actor, visit) || (nextVisit && nextVisit.date <= date)) {
        return null;
    }
    const target = finding.seen.problem;
    const onPress = () => book(file, {date, purpose: nextVisit?.purpose || target});
    return (
        <Banner tone="warning" action={{label: t(`scouting.comeBack.${nextVisit ? 'bringForward' : 'book'}`), onPress}}>
            {t(`scouting.comeBack.${finding.verdict}`, {target, date: formatDate(date, 'weekdayDayMonth')})}
        </Banner>
    );
}

function NextVisitSheet({file, onClose}: {file: VisitFile; onClose(): void}) {
    const {visit, nextVisit, customer} = file;
    const {date, finding, cadence} = proposeReturn(file);
    return (
        <Form
            title={t('visits.record.nextVisit')}
            onClose={onClose}
            draftKey={`nextVisit/${visit.id}`}
            load={() => ({date: nextVisit?.date ?? date, purpose: nextVisit?.purpose ?? finding?.seen.problem ?? ''})}
            save={values => book(file, values)}>
            <DateField
                name="date"
                label={t('common.date')}
                hint={t('visits.record.cadenceHint', {class: customer.class, days: cadence})}
            />
            <TextField name="purpose" label={t('visits.record.purpose')} />
        </Form>
    );
}

export function NextVisit({file, isEditable}: {file: VisitFile; isEditable: boolean}) {
    const {nextVisit} = file;
    const {go} = useNavigator();
    const [isBooking, setBooking] = useState(false);
    const booking = nextVisit
        ? nextVisit.status === 'planned' && {label: t('visits.record.moveNextVisit'), icon: 'calendar-edit-outline'}
        : {label: t('visits.record.add.nextVisit'), icon: 'calendar-plus-outline'};
    return (
        <>
            <Section
                rows
                title={t('visits.record.nextVisit')}
                emptyText={!nextVisit && t('visits.record.empty.nextVisit')}
                actions={[isEditable && booking && {...booking, onPress: () => setBooking(true)}]}>
                {!!nextVisit && (
                    <Row
                        date={nextVisit.date}
                        title={nextVisit.purpose || t('visits.record.kinds.visit')}
                        onPress={() => go('Visits/Detail', {id: nextVisit.id})}
                    />
                )}
            </Section>
            {isBooking && <NextVisitSheet file={file} onClose={() => setBooking(false)} />}
        </>
    );
}
