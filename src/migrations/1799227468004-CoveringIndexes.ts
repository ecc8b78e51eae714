import {forwardMigration} from './forward';

export const CoveringIndexes1799227468004 = forwardMigration('CoveringIndexes1799227468004', [
    `DROP INDEX "creditProposal_date"`,
    `DROP INDEX "harvestPlan_status_endDate"`,
    `DROP INDEX "harvestPlan_season_cropId"`,
    `DROP INDEX "plot_propertyId_areaHa_deleted"`,
    `DROP INDEX "productionReceipt_date_createdAt_netKg_deleted"`,
    `DROP INDEX "property_customerId"`,
    `DROP INDEX "salesOrder_actionId"`,
    `DROP INDEX "salesOrder_date_createdAt"`,
    `CREATE INDEX "creditProposal_date_createdAt_customerId" ON "creditProposal" ("date", "createdAt", "customerId")`,
    `CREATE INDEX "harvestPlan_season_customerId_propertyId_status_startDate_endDate_expectedKg_inputsCents_id_cropId_areaHa_yieldKgHa_harvestedKg_harvestDate_actualHarvestDate_deleted" ON "harvestPlan" ("season", "customerId", "propertyId", "status", "startDate", "endDate", "expectedKg", "inputsCents", "id", "cropId", "areaHa", "yieldKgHa", "harvestedKg", "harvestDate", "actualHarvestDate", "deleted")`,
    `CREATE INDEX "harvestPlan_status_endDate_id_cropId_areaHa_yieldKgHa_harvestedKg_harvestDate_actualHarvestDate_deleted" ON "harvestPlan" ("status", "endDate", "id", "cropId", "areaHa", "yieldKgHa", "harvestedKg", "harvestDate", "actualHarvestDate", "deleted")`,
    `CREATE INDEX "plot_propertyId_id_areaHa_deleted" ON "plot" ("propertyId", "id", "areaHa", "deleted")`,
    `CREATE INDEX "productionReceipt_date_createdAt_customerId_netKg_deleted" ON "productionReceipt" ("date", "createdAt", "customerId", "netKg", "deleted")`,
    `CREATE INDEX "property_customerId_id_municipalityId_areaHa_deleted" ON "property" ("customerId", "id", "municipalityId", "areaHa", "deleted")`,
    `CREATE INDEX "salesOrder_date_createdAt_customerId" ON "salesOrder" ("date", "createdAt", "customerId")`,
    `CREATE INDEX "salesOrder_actionId_status_agentId_customerId_deleted" ON "salesOrder" ("actionId", "status", "agentId", "customerId", "deleted")`,
]);
