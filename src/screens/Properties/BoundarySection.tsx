import {type ComponentProps, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Buttons} from '../../components/controls/Buttons';
import {NumberField} from '../../components/form';
import {BoundaryEditor} from '../../components/map/BoundaryEditor';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {areaUnit} from '../../locales/measures';

interface Props extends Omit<ComponentProps<typeof BoundaryEditor>, 'name'> {
    hasBoundary: boolean;
    startsOpen?: boolean;
}

/** A form's land: drawn on the map, or else its area typed. */
export function BoundarySection({hasBoundary, startsOpen, ...editor}: Props) {
    const [isOpen, setOpen] = useState(!!startsOpen);
    // Some of the form stays in view, so that there is always somewhere to scroll it by.
    const height = Math.max(340, Math.min(560, useWindowDimensions().height * 0.56));
    const draw = {
        label: t(hasBoundary ? 'properties.editBoundary' : 'properties.drawBoundary'),
        icon: 'vector-polyline-edit',
        onPress: () => setOpen(true),
    };
    return (
        <>
            {isOpen && (
                <Section rows>
                    <View style={{height}}>
                        <BoundaryEditor name="boundary" {...editor} />
                    </View>
                </Section>
            )}
            {!(isOpen && hasBoundary) && (
                <Section title={t('properties.area')}>
                    {!isOpen && <Buttons quiet actions={[draw]} />}
                    {!hasBoundary && (
                        <NumberField
                            name="areaHa"
                            label={t('properties.area')}
                            unit={areaUnit()}
                            hint={t('properties.typedAreaHint')}
                        />
                    )}
                </Section>
            )}
        </>
    );
}
