import {addAction} from '../../components/controls/commonActions';
import {useState} from 'react';
import {View} from 'react-native';
import {Figures} from '../../components/detail/Figures';
import {DateField, MoneyField, RecordForm} from '../../components/form';
import {DocumentSection, SECTION_PAGE} from '../../components/trade/DocumentSection';
import {useMayWriteFor} from '../../hooks/useMayWriteFor';
import {useRead, useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayChange} from '../../entities/core/permissions';
import {CreditProposal} from '../../entities/CreditProposal';
import {Customer} from '../../entities/Customer';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {exposureOf} from '../../rules/trade/credit';
import {listProposals, readCreditPosition} from '../../services/credit/credit';
import {layout} from '../../styles/layout';
import {ExposureParts} from './AssessmentCard';
import {proposalRow} from './proposalRow';

export default function CustomerCredit({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const {user, organization} = useSession();
    const {data: position} = useRead(readCreditPosition, customerId);
    const limitCents = useRecord(Customer, customerId).data?.creditLimitCents ?? organization.defaultCreditLimitCents;
    const mayAdd = useMayWriteFor(CreditProposal, customerId);
    const [isSettingLimit, setIsSettingLimit] = useState(false);

    return (
        <DocumentSection
            title={t('credit.title')}
            emptyText={t('credit.empty')}
            items={useRead(listProposals, {customerId}, SECTION_PAGE).data}
            rowOf={proposal => ({
                ...proposalRow(proposal),
                title: t('credit.one'),
                onPress: () => go('Credit/Detail', {id: proposal.id}),
            })}
            actions={[
                mayChange(Customer, user.role, 'creditLimitCents') && {
                    label: t('credit.setLimit'),
                    icon: 'tune',
                    onPress: () => setIsSettingLimit(true),
                },
                mayAdd && addAction(t('credit.add'), () => go('Credit/Form', {customerId})),
            ]}
            onSeeAll={() => go('Credit/List', {customerId})}>
            {position && (
                <View style={layout.padded}>
                    <Figures
                        figures={[
                            {label: t('credit.exposure'), value: formatMoney(exposureOf(position))},
                            {
                                label: t('credit.limit'),
                                value: limitCents === null ? t('common.none') : formatMoney(limitCents),
                            },
                        ]}
                    />
                    <ExposureParts {...position} />
                </View>
            )}
            {isSettingLimit && (
                <RecordForm
                    entity={Customer}
                    id={customerId}
                    draftKey={`creditLimit/${customerId}`}
                    title={t('credit.setLimit')}
                    onClose={() => setIsSettingLimit(false)}>
                    <MoneyField name="creditLimitCents" label={t('credit.limit')} hint={t('credit.limitHint')} />
                    <DateField name="activeSince" label={t('credit.activeSince')} />
                </RecordForm>
            )}
        </DocumentSection>
    );
}
