import {LegCorrection} from '../../entities/LegCorrection';
import {formatDuration, formatKm} from '../../locales/format';
import {driveBetween} from '../../rules/roads/driving';
import {driveAt} from '../../rules/routes/problem';
import {defineDoubt, oddFigure} from '../doubts/doubt';
import {currentSession} from '../session';

/** A ferry or a far bridge makes a drive several times its estimate, so only more than that is questioned. */
const TIMES = 5;

export const legDoubts = defineDoubt(LegCorrection, ({origin, destination, km, minutes}) => {
    const {organization} = currentSession();
    return [
        oddFigure('km', km, driveBetween(organization, origin, destination).km, formatKm, TIMES),
        oddFigure('minutes', minutes, driveAt(organization.speedKmh, km).minutes, formatDuration, TIMES),
    ];
});
