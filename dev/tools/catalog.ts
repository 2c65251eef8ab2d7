import { CATALOG } from '#core/catalog/catalog.ts';

console.log(JSON.stringify(CATALOG, null, 2));
