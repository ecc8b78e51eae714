import {addAction} from '../../components/controls/commonActions';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {CreditLine} from '../../entities/CreditLine';
import {describeLimits} from '../../factories/projects/facts';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {listCreditLines} from '../../services/projects/projectFile';

export default function CreditLines() {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(CreditLine);
    const add = mayEdit && addAction(t('finance.lines.add'), () => go('Projects/CreditLine'));
    return (
        <Screen title={t('finance.lines.title')} actions={[add]} body="fill">
            <PagedList
                pages={useRead(listCreditLines)}
                empty={{
                    icon: 'bank-outline',
                    title: t('finance.lines.empty'),
                    message: t('finance.lines.emptyHint'),
                    actions: [add],
                }}
                sectionOf={line => `${formatDate(line.validFrom)} – ${formatDate(line.validTo)}`}
                row={line => (
                    <Row
                        title={line.name}
                        subtitle={describeLimits(line)}
                        status={
                            line.validTo < today()
                                ? {label: t('finance.lines.ended')}
                                : line.isExample && {label: t('finance.example'), tone: 'warning'}
                        }
                        syncState={line.syncState}
                        onPress={mayEdit ? () => go('Projects/CreditLine', {id: line.id}) : undefined}
                    />
                )}
            />
        </Screen>
    );
}
