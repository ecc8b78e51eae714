import {StyleSheet, View} from 'react-native';
import {Buttons} from '../../components/controls/Buttons';
import {Row} from '../../components/lists/Row';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Section} from '../../components/detail/Section';
import {refreshReads, useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {firstRouteProgress, hideFirstRoute} from '../../services/home/firstRoute';

async function putAway() {
    const setHidden = (hides: boolean) => hideFirstRoute(hides).then(refreshReads);
    await setHidden(true);
    notifyWithUndo(t('home.firstRoute.hidden'), () => setHidden(false));
}

/** Leads a new organisation to its first route. Each step ticks itself off, and the next one offers its buttons. */
export default function FirstRoute() {
    const {go} = useNavigator();
    const {data: progress} = useRead(firstRouteProgress, today());
    if (!progress) {
        return null;
    }

    const {hasCustomers, hasPlaces, toPlace, plannedDate} = progress;
    const importCustomers = {label: t('home.firstRoute.import'), onPress: () => go('Customers/Import')};
    const steps = [
        {
            key: 'customers',
            isDone: hasCustomers,
            actions: [importCustomers, {label: t('home.firstRoute.type'), onPress: () => go('Customers/Form')}],
        },
        {
            key: 'places',
            isDone: hasPlaces,
            actions: [
                {label: t('home.firstRoute.place'), onPress: () => go('Properties/Form', toPlace)},
                importCustomers,
            ],
        },
        {
            key: 'day',
            isDone: !!plannedDate,
            actions: [{label: t('home.firstRoute.choose'), onPress: () => go('Visits/Due')}],
        },
        {
            key: 'route',
            isDone: false,
            actions: [
                {
                    label: t('visits.route.build'),
                    onPress: () => go('Visits/Route', {date: plannedDate ?? undefined, build: 'yes'}),
                },
            ],
        },
    ] as const;
    const next = steps.find(step => !step.isDone);
    const hide = {label: t('home.firstRoute.hide'), icon: 'close', onPress: putAway};

    return (
        <Section rows title={t('home.firstRoute.title')} actions={[hide]}>
            {steps.map((step, index) => (
                <View key={step.key}>
                    <Row
                        icon={step.isDone ? 'check-circle' : `numeric-${index + 1}-circle-outline`}
                        tone={step.isDone ? 'good' : undefined}
                        title={t(`home.firstRoute.steps.${step.key}`)}
                        subtitle={step === next ? t(`home.firstRoute.hints.${step.key}`) : undefined}
                        status={step.isDone && {label: t('home.firstRoute.done'), tone: 'good'}}
                    />
                    {step === next && (
                        <View style={styles.buttons}>
                            <Buttons actions={[...step.actions]} />
                        </View>
                    )}
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({buttons: {paddingLeft: 54, paddingRight: 16, paddingBottom: 12}});
