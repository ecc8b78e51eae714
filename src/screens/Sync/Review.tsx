import {useEffect} from 'react';
import {Banner} from '../../components/detail/Banner';
import {notifyWithUndo, report} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import type {AnyRecord} from '../../entities/core/entity';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {isRestorable, markSeen, readReview, restoreLosingCopy, type Review} from '../../services/sync/reviewLog';
import {Copies} from './Copies';
import {recordTitle} from '../../services/sync/describe';
import {screenOf} from './recordRoutes';

function Comparison({review}: {review: Review}) {
    const {go} = useNavigator();
    const {entry, entity, current, names} = review;
    const screen = current && !current.deleted && screenOf(entity, current);
    useEffect(() => void markSeen(entry.id).catch(report), [entry.id]);

    return (
        <>
            <Summary
                title={recordTitle(entity.name, current ?? entry.copy, names)}
                actions={[
                    screen && {label: t('sync.reviews.open'), onPress: () => go(...screen)},
                    isRestorable(review) && {
                        label: t('sync.reviews.restore'),
                        onPress: async () =>
                            notifyWithUndo(t('sync.reviews.restored'), await restoreLosingCopy(review)),
                    },
                ]}>
                <Banner>{t(`sync.reviews.reasons.${entry.reason}`)}</Banner>
            </Summary>
            <Copies
                {...{entity, names}}
                copies={[
                    {title: t('sync.reviews.losing'), record: entry.copy as AnyRecord},
                    {title: t('sync.reviews.current'), record: current},
                ]}
            />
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
