import {forwardMigration} from './forward';

export const PacksByGrower1799261125928 = forwardMigration('PacksByGrower1799261125928', [
    `DROP INDEX "planApplication_season_customerId_productId_date_quantity"`,
    `DROP INDEX "planApplication_season_month_productId_cropId_quantity_packs_valueCents"`,
    `CREATE INDEX "planApplication_season_customerId_productId_date_quantity_cropId_packs" ON "planApplication" ("season", "customerId", "productId", "date", "quantity", "cropId", "packs")`,
    `CREATE INDEX "planApplication_season_month_productId_cropId_quantity_valueCents" ON "planApplication" ("season", "month", "productId", "cropId", "quantity", "valueCents")`,
]);
