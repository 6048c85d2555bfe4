export { decodeUtf8 } from './decode';
export { CSV_HEAD, csvLines } from './export';
export { drinksToAdd, planImport, readFile } from './import';
