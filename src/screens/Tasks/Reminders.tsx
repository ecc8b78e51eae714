import {Platform} from 'react-native';
import {Banner} from '../../components/detail/Banner';
import {Chips} from '../../components/controls/Chips';
import {attempt, confirm} from '../../components/overlays/feedback';
import {CheckInput, FieldLabel} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {refreshReads, useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {askForReminders} from '../../device/reminders';
import {t} from '../../locales';
import {formatDuration, formatTime} from '../../locales/format';
import {dateAt, minuteOfDayAt} from '../../rules/dates';
import {changeReminderSettings, type ReminderSettings, reminderStatus} from '../../services/reminders';

const LEADS_MIN = [15, 30, 60, 120];
const SHOWN = 10;

async function change(settings: Partial<ReminderSettings>) {
    await changeReminderSettings(settings);
    await refreshReads();
}

async function allow() {
    const blocked = {
        title: t('tasks.reminders.blocked'),
        message: t('tasks.reminders.blockedHint'),
        yes: t('tasks.reminders.turnOff'),
        no: t('common.close'),
    };
    await change({enabled: (await askForReminders()) || !(await confirm(blocked))});
}

/** Asks for the permission once there is something to be reminded of, and not before. */
export function PermissionBanner() {
    const status = useRead(reminderStatus).data;
    return (
        !!status &&
        !status.isAllowed &&
        status.upcoming.length > 0 && (
            <Banner action={{label: t('tasks.reminders.allow'), onPress: allow}}>
                {t('tasks.reminders.needPermission')}
            </Banner>
        )
    );
}

export default function Reminders() {
    const {isDemo} = useSession();
    return (
        <Screen title={t('tasks.reminders.title')}>
            <Loaded reading={useRead(reminderStatus)}>
                {({enabled, leadMin, upcoming}) => (
                    <>
                        <PermissionBanner />
                        <Section>
                            <CheckInput
                                label={t('tasks.reminders.enabled')}
                                hint={t('tasks.reminders.what')}
                                value={enabled}
                                onChange={next => attempt(() => change({enabled: next}))}
                            />
                            <FieldLabel>{t('tasks.reminders.lead')}</FieldLabel>
                            <Chips
                                label={t('tasks.reminders.lead')}
                                options={LEADS_MIN.map(value => ({value, label: formatDuration(value)}))}
                                value={leadMin}
                                onPress={next => attempt(() => change({leadMin: next}))}
                            />
                            {Platform.OS === 'web' && <Hint>{t('tasks.reminders.onlyWhileOpen')}</Hint>}
                        </Section>
                        <Section
                            rows
                            title={t('tasks.reminders.next')}
                            emptyText={
                                upcoming.length === 0 &&
                                t(isDemo ? 'tasks.reminders.noneInDemo' : 'tasks.reminders.none')
                            }>
                            {upcoming.slice(0, SHOWN).map(({id, at, title, body}) => (
                                <Row
                                    key={id}
                                    date={dateAt(at)}
                                    title={title}
                                    subtitle={body}
                                    value={formatTime(minuteOfDayAt(at))}
                                />
                            ))}
                        </Section>
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
