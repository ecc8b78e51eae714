import {useState} from 'react';
import {View} from 'react-native';
import {addAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useShownSoFar} from '../../components/lists/useShownSoFar';
import {MapView} from '../../components/map/MapView';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listClosures} from '../../services/roads/localKnowledge';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {closedBy, closureMarker, closureTitle, reopen} from './closure';

const MAP_HEIGHT = 280;

/** Choosing one, in the list or on the map, shows it close up. */
export function Closures({mayEdit}: {mayEdit: boolean}) {
    const {go} = useNavigator();
    const {colors} = useAppTheme();
    const {data: closures} = useRead(listClosures);
    const {shown, more} = useShownSoFar(closures?.length ?? 0);
    const [selectedId, select] = useState<string | null>(null);
    return (
        <Section
            rows
            title={t('roads.closures.title')}
            actions={[mayEdit && addAction(t('roads.closures.add'), () => go('Roads/Close', {}))]}>
            {closures?.length === 0 && <Row title={t('roads.closures.none')} />}
            {!!closures?.length && (
                <View style={layout.padded}>
                    <MapView
                        label={t('roads.closures.map')}
                        height={MAP_HEIGHT}
                        markers={closures.map(closure => closureMarker(closure, colors.error))}
                        closeUp={closures.find(({id}) => id === selectedId)?.point}
                        selectedId={selectedId}
                        onSelect={select}
                    />
                </View>
            )}
            {closures?.slice(0, shown).map(closure => (
                <Row
                    key={closure.id}
                    title={closureTitle(closure)}
                    subtitle={closedBy(closure)}
                    selected={closure.id === selectedId}
                    onPress={() => select(closure.id)}
                    actions={[
                        mayEdit && {
                            label: t('roads.closures.reopen'),
                            icon: 'delete-outline',
                            onPress: () => reopen(closure),
                        },
                    ]}
                />
            ))}
            {more}
        </Section>
    );
}
