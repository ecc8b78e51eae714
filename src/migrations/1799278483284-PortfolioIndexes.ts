import {forwardMigration} from './forward';

export const PortfolioIndexes1799278483284 = forwardMigration('PortfolioIndexes1799278483284', [
    `DROP INDEX "creditProposal_status_date"`,
    `DROP INDEX "customer_ownerId_sortName"`,
    `DROP INDEX "harvestPlan_customerId_season"`,
    `DROP INDEX "project_stage_stageSince_id_budgetCents_deleted"`,
    `DROP INDEX "salesOrder_status_date"`,
    `DROP INDEX "salesOrder_awaitsPriceApproval_date"`,
    `DROP INDEX "visit_agentId_status_customerId"`,
    `DROP INDEX "visitStage_customerId_date"`,
    `CREATE INDEX "creditProposal_status_date_customerId_deleted" ON "creditProposal" ("status", "date", "customerId", "deleted")`,
    `CREATE INDEX "customer_ownerId_sortName_id_status_deleted" ON "customer" ("ownerId", "sortName", "id", "status", "deleted")`,
    `CREATE INDEX "harvestPlan_customerId_season_status_startDate_endDate_deleted" ON "harvestPlan" ("customerId", "season", "status", "startDate", "endDate", "deleted")`,
    `CREATE INDEX "project_stage_stageSince_id_budgetCents_customerId_deleted" ON "project" ("stage", "stageSince", "id", "budgetCents", "customerId", "deleted")`,
    `CREATE INDEX "salesOrder_status_date_customerId_deleted" ON "salesOrder" ("status", "date", "customerId", "deleted")`,
    `CREATE INDEX "salesOrder_awaitsPriceApproval_date_customerId_deleted" ON "salesOrder" ("awaitsPriceApproval", "date", "customerId", "deleted")`,
    `CREATE INDEX "visit_agentId_status_customerId_date_deleted" ON "visit" ("agentId", "status", "customerId", "date", "deleted")`,
    `CREATE INDEX "visitStage_customerId_date_stageCode_propertyId_plotId_cropId" ON "visitStage" ("customerId", "date", "stageCode", "propertyId", "plotId", "cropId")`,
]);
