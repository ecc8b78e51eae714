import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';

/** A bar filled to a fraction. The text beside it gives the figure. */
export function Meter({label, fraction, color}: {label: string; fraction: number; color?: string}) {
    const {colors} = useAppTheme();
    const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
            <View style={[styles.track, {width: `${percent}%`, backgroundColor: color ?? colors.primary}]} />
        </View>
    );
}

const styles = StyleSheet.create({track: {height: 8, borderRadius: 4, overflow: 'hidden'}});
