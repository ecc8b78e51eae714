import {useMayWriteFor} from '../../hooks/useMayWriteFor';
import {HarvestPlan} from '../../entities/HarvestPlan';

export const useMayPlan = (customerId?: string) => useMayWriteFor(HarvestPlan, customerId);
