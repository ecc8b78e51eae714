import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {dateAt} from '../../rules/dates';
import {listReviews} from '../../services/sync/reviewLog';
import {recordTitle} from '../../services/sync/describe';

export default function ReviewList() {
    const {go} = useNavigator();
    return (
        <Screen title={t('sync.reviews.title')} body="fill">
            <PagedList
                pages={usePages(listReviews, null)}
                empty={{icon: 'file-compare', title: t('sync.reviews.empty'), message: t('sync.reviews.emptyHint')}}
                row={({id, type, copy, reason, agentId, createdAt, isSeen, names}) => (
                    <Row
                        date={dateAt(createdAt)}
                        title={recordTitle(type, copy, names)}
                        subtitle={joinDetails(names[agentId], t(`sync.reviews.reasons.${reason}`))}
                        status={!isSeen && {label: t('sync.reviews.unseen'), tone: 'warning'}}
                        onPress={() => go('Sync/Review', {id})}
                    />
                )}
            />
        </Screen>
    );
}
