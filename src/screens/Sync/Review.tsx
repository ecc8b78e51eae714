import {useEffect} from 'react';
import {Banner} from '../../components/detail/Banner';
import {notifyWithUndo, report} from '../../components/overlays/feedback';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {actsAs} from '../../rules/roles';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {isRestorable, markSeen, readReview, restoreLosingCopy, type Review} from '../../services/sync/reviewLog';
import {Copies} from './Copies';
import {describeProblems, recordTitle} from '../../services/sync/describe';
import {screenOf} from './recordRoutes';

function Comparison({review}: {review: Review}) {
    const {go} = useNavigator();
    const {entry, entity, current, restored, fields, obstacles, names, isSettled} = review;
    const {otherId, problems, reason} = entry;
    const mayMerge = actsAs(useSession().user.role, ['supervisor']);
    const verb = reason === 'handedOn' || reason === 'refused' ? 'accept' : 'restore';
    const screen = current && !current.deleted && screenOf(entity, current);
    const winner = reason === 'earlier' && names[entry.sharedWithId ?? ''];
    const why = winner ? t('sync.reviews.changedLater', {name: winner}) : t(`sync.reviews.reasons.${reason}`);
    useEffect(() => void markSeen(entry.id).catch(report), [entry.id]);

    return (
        <>
            <Summary
                title={recordTitle(entity.name, current ?? entry.copy, names)}
                actions={[
                    screen &&
                        mayMerge &&
                        !isSettled &&
                        !!otherId && {
                            label: t('customers.merge.title'),
                            onPress: () => go('Customers/Merge', {id: otherId, otherId: entry.recordId}),
                        },
                    screen && {label: t('sync.reviews.open'), onPress: () => go(...screen)},
                    isRestorable(review) &&
                        obstacles.length === 0 && {
                            label: t(`sync.reviews.${verb}`),
                            onPress: async () =>
                                notifyWithUndo(t(`sync.reviews.${verb}Done`), await restoreLosingCopy(review)),
                        },
                ]}>
                <Banner>{isSettled ? t('sync.reviews.settled') : why}</Banner>
                {problems.length > 0 && !isSettled && <Hint>{describeProblems(problems)}</Hint>}
                {problems.length === 0 && obstacles.length > 0 && (
                    <Hint>{t('sync.reviews.notByYou', {why: describeProblems(obstacles)})}</Hint>
                )}
            </Summary>
            {reason !== 'duplicate' && (
                <Copies
                    {...{entity, names, fields}}
                    copies={[
                        {title: t('sync.reviews.losing'), record: restored},
                        {title: t('sync.reviews.current'), record: current},
                    ]}
                />
            )}
        </>
    );
}

export default function ReviewDetail({id}: {id: string}) {
    return (
        <Screen title={t('sync.reviews.title')}>
            <Loaded reading={useRead(readReview, id)}>{review => <Comparison review={review} />}</Loaded>
        </Screen>
    );
}
