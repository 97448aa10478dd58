export { CURRENCIES, exchange, minorUnits, rateDate, type ExchangeRates } from './currency';
export { parseDecimal, type Parsed } from './decimal';
export { MAX_PRICE_MINOR, parsePrice, pricePerMl, priceText } from './price';
export { MAX_SIZE_ML, MIN_SIZE_ML, parseSize } from './size';
