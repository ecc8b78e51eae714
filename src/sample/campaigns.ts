import {Customer} from '../entities/Customer';
import {Product} from '../entities/Product';
import {SalesOrder} from '../entities/SalesOrder';
import {TacticalAction} from '../entities/TacticalAction';
import {Visit} from '../entities/Visit';
import {t} from '../locales';
import {addDays} from '../rules/dates';
import {starterCropId} from '../rules/harvest/starterCrops';
import {seasonOf} from '../rules/seasons';
import type {Sample} from './sample';

/** One action that is running, one that sells a product and one that is overdue, each part of the way to its goal. */
export function addCampaigns(sample: Sample): void {
    const {today, customers, random} = sample;
    const season = seasonOf(today);
    const shareOf = (fraction: number) => Math.ceil(customers * fraction) + 1;
    const fungicide = sample.all(Product).find(product => product.category === 'fungicide') as Product;

    const scouting = sample.add(TacticalAction, {
        title: t('sampleCatalogue.campaigns.rust'),
        brief: t('sampleCatalogue.campaigns.rustBrief'),
        segment: {season, statuses: ['active'], classes: ['A', 'B'], cropId: starterCropId('soybean')},
        goalCount: shareOf(0.5),
        deadline: addDays(today, 18),
    });
    const selling = sample.add(TacticalAction, {
        title: t('sampleCatalogue.campaigns.fungicide'),
        segment: {season, statuses: ['active'], productId: fungicide.id},
        goal: 'orders',
        goalCount: shareOf(0.3),
        deadline: addDays(today, 40),
    });
    sample.add(TacticalAction, {
        title: t('sampleCatalogue.campaigns.prospects'),
        segment: {season, statuses: ['prospect']},
        goalCount: shareOf(0.1),
        deadline: addDays(today, -5),
    });

    const recentVisits = sample.all(Visit).filter(visit => visit.status === 'done' && visit.date > addDays(today, -12));
    recentVisits.slice(0, shareOf(0.25)).forEach(visit => (visit.actionId = scouting.id));
    const orders = sample
        .all(SalesOrder)
        .filter(order => order.season === season && order.lines.some(line => line.productId === fungicide.id));
    orders.slice(0, shareOf(0.12)).forEach(order => (order.actionId = selling.id));
    sample
        .all(Customer)
        .filter(({status, activeSince}) => status === 'active' && (activeSince ?? '') > addDays(today, -500))
        .forEach(customer => {
            customer.activeSince = addDays(today, -random.int(1, 120));
            customer.convertedOn = customer.activeSince;
        });
}
