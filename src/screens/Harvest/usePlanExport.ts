import type {ReactNode} from 'react';
import {useExport} from '../../components/exporting';
import type {Action} from '../../components/overlays/feedback';
import {t} from '../../locales';
import {demandExport, plansExport} from '../../services/harvest/exports';
import type {PlanFilter} from '../../services/harvest/filter';

/** The two spreadsheets of the plans in view. Render the node. */
export function usePlanExport(filter: PlanFilter): [Action[], ReactNode] {
    const [exportPlans, plansDialog] = useExport(() => plansExport(filter), t('harvest.sheet.plans'));
    const [exportDemand, demandDialog] = useExport(() => demandExport(filter), t('harvest.sheet.demand'));
    return [[exportPlans, exportDemand], plansDialog || demandDialog];
}
