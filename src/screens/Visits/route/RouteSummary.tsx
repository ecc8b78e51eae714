import {Banner} from '../../../components/detail/Banner';
import {Buttons} from '../../../components/controls/Buttons';
import {Figures} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {t} from '../../../locales';
import {formatDuration, formatKm, formatNumber, formatTime} from '../../../locales/format';
import {estimatesNote, faultOf, finishLabel} from '../dayTexts';
import type {AgendaOwner} from '../useAgendaOwner';
import {usePlanningLinks} from '../usePlanningLinks';
import type {RouteEditor} from './useRouteEditor';

interface Props {
    editor: RouteEditor;
    owner: AgendaOwner;
    /** Only for one's own day, today. */
    onReplan?(): unknown;
}

export function RouteSummary({editor, owner: {mayPlan, link}, onReplan}: Props) {
    const links = usePlanningLinks();
    const {plan, outcome, offer} = editor;
    // A day that no order can fit says so itself.
    const fault = (offer ?? outcome)?.tone !== 'bad' && faultOf(plan);
    const figures = [
        {label: t('visits.route.stops'), value: formatNumber(plan.stops.length)},
        {
            label: t(plan.made.length > 0 ? 'visits.route.distanceLeft' : 'visits.route.distance'),
            value: formatKm(plan.km),
            note: formatDuration(Math.round(plan.minutes)),
        },
        {label: finishLabel(plan.working), value: formatTime(plan.finish)},
    ];
    const actions = [
        {label: t('visits.route.build'), onPress: editor.build},
        onReplan && {label: t('visits.route.replan'), icon: 'crosshairs-gps', onPress: onReplan},
    ];
    return (
        <>
            <Section>
                <Figures compact figures={figures} />
                <Hint small>{estimatesNote(plan.working)}</Hint>
                {mayPlan && <Buttons actions={actions} />}
            </Section>
            {outcome ? (
                <Banner
                    tone={fault ? 'warning' : outcome.tone}
                    action={{label: t('common.undo'), onPress: editor.undo}}>
                    {fault ? `${outcome.message} ${fault}` : outcome.message}
                </Banner>
            ) : (
                !!fault && <Banner tone="warning">{fault}</Banner>
            )}
            {offer && (
                <Banner
                    tone={offer.tone}
                    action={offer.take && {label: t('visits.route.shorten'), onPress: offer.take}}>
                    {offer.message}
                </Banner>
            )}
            {!plan.start && <Banner action={mayPlan && links.setBase(link)}>{t('visits.route.noBase')}</Banner>}
        </>
    );
}
