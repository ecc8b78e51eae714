// `npm run migration` adds a line here.
export * from './1799216196881-Initial';
export * from './1799227468004-CoveringIndexes';
export * from './1799260760809-SoilAndCultivars';
export * from './1799260605395-ErpExchange';
export * from './1799260918701-LenderDossier';
export * from './1799261125928-PacksByGrower';
export * from './1799260523511-Roads';
export * from './1799261346417-ChangesInOrder';
export * from './1799261548600-Scouting';
export * from './1799264052065-NeedSummary';
export * from './1799264281529-FirstKmRate';
export * from './1799278483284-PortfolioIndexes';
export * from './1799278798625-PlanDosing';
export * from './1799654414647-SumsByAgent';
export * from './1799654974178-RoadClosers';
