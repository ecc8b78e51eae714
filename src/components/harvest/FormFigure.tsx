import {layout} from '../../styles/layout';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';

/** The computed figure beside a form's main button. */
export function FormFigure({label, value}: {label: string; value: string}) {
    return (
        <>
            <Hint small>{label}</Hint>
            <Text variant="titleLarge" style={layout.strong}>
                {value}
            </Text>
        </>
    );
}
