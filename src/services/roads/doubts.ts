import {LegCorrection} from '../../entities/LegCorrection';
import {RoadSpeeds} from '../../entities/RoadSpeeds';
import {formatDuration, formatKm, formatNumber} from '../../locales/format';
import {driveBetween} from '../../rules/roads/driving';
import {ROAD_CLASSES, STARTER_SPEEDS} from '../../rules/roads/kinds';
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

const formatSpeed = (kmh: number) => `${formatNumber(kmh)} km/h`;

export const speedDoubts = defineDoubt(RoadSpeeds, ({classKmh, unpavedKmh}) => [
    ...ROAD_CLASSES.map(name =>
        oddFigure(`classKmh.${name}`, classKmh[name], STARTER_SPEEDS.classKmh[name], formatSpeed),
    ),
    oddFigure('unpavedKmh', unpavedKmh, STARTER_SPEEDS.unpavedKmh, formatSpeed),
]);
