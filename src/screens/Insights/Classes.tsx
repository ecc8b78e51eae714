import {useExport} from '../../components/exporting';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/detail/Banner';
import {Buttons} from '../../components/controls/Buttons';
import {Chips} from '../../components/controls/Chips';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {type Customer, CUSTOMER_CLASSES} from '../../entities/Customer';
import {t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {seasonOf} from '../../rules/seasons';
import {today} from '../../services/session/clock';
import {type ClassProposal, listClassProposals, setClasses} from '../../services/insights/classes';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';

const OPTIONS = CUSTOMER_CLASSES.map(value => ({value, label: value}));

export default function Classes() {
    const {go} = useNavigator();
    const {colors} = useAppTheme();
    const season = seasonOf(today());
    const proposals = useRead(listClassProposals, season);
    const [overrides, setOverrides] = useState<Record<string, Customer['class']>>({});
    const [exportAction, exportDialog] = useExport<ClassProposal>(async () => ({
        name: t('evaluation.classes.title'),
        rows: await listClassProposals(season),
        columns: [
            {title: t('common.customer'), value: customer => customer.name},
            {title: t('opportunities.potential'), value: customer => customer.potentialCents, kind: 'money'},
            {title: t('actions.class'), value: customer => customer.class},
            {title: t('evaluation.classes.proposed'), value: customer => customer.proposed},
        ],
    }));
    const changes = (proposals.data ?? []).flatMap(({id, proposed, class: current}) => {
        const chosen = overrides[id] ?? proposed;
        return chosen === current ? [] : [{id, class: chosen}];
    });

    async function accept() {
        notifyWithUndo(t('common.saved'), await setClasses(changes));
    }

    return (
        <Screen
            title={t('evaluation.classes.title')}
            subtitle={season}
            actions={[exportAction]}
            body="fill"
            footer={
                changes.length > 0 && (
                    <Buttons
                        centred
                        actions={[{label: t('evaluation.classes.accept', {count: changes.length}), onPress: accept}]}
                    />
                )
            }>
            <PagedList
                pages={proposals}
                empty={{
                    icon: 'podium',
                    title: t('evaluation.classes.empty'),
                    message: t('evaluation.classes.emptyHint'),
                    actions: [{label: t('opportunities.toPlans'), onPress: () => go('Harvest/List')}],
                }}
                header={
                    <View style={layout.padded}>
                        <Banner>{t('evaluation.classes.hint')}</Banner>
                    </View>
                }
                row={({id, name, potentialCents, proposed, class: current}) => (
                    <View style={[styles.row, {backgroundColor: colors.surface}]}>
                        <View style={layout.fill}>
                            <Row
                                title={name}
                                subtitle={t('evaluation.classes.change', {
                                    potential: formatMoney(potentialCents, 0),
                                    class: current,
                                })}
                            />
                        </View>
                        <Chips
                            label={name}
                            options={OPTIONS}
                            value={overrides[id] ?? proposed}
                            onPress={chosen => setOverrides({...overrides, [id]: chosen})}
                        />
                    </View>
                )}
            />
            {exportDialog}
        </Screen>
    );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center', paddingRight: 12}});
