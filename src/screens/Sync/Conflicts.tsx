import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {explain, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {Refusal} from '../../rules/refusal';
import {listConflictRows} from '../../services/sync/overview';
import {recordTitle} from '../../services/sync/describe';

export default function ConflictList() {
    const {go} = useNavigator();
    return (
        <Screen title={t('sync.conflicts.title')} body="fill">
            <PagedList
                pages={usePages(listConflictRows, null)}
                empty={{
                    icon: 'cloud-check-outline',
                    title: t('sync.conflicts.empty'),
                    message: t('sync.conflicts.emptyHint'),
                }}
                row={({id, entity, record, problems, names}) => (
                    <Row
                        icon="cloud-alert-outline"
                        tone="bad"
                        title={recordTitle(entity.name, record, names)}
                        subtitle={explain(new Refusal(problems))}
                        onPress={() => go('Sync/Conflict', {type: entity.name, id})}
                    />
                )}
            />
        </Screen>
    );
}
