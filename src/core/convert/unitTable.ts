import { add, multiply } from '../number/arithmetic';
import { NoAnswer } from '../number/errors';
import { minus, over, ratioOfPlain, times, type Ratio } from '../number/ratio';
import { signOf, type Value } from '../number/value';

type UnitCategory = 'length' | 'weight' | 'temperature' | 'volume' | 'speed';

interface Unit<Id extends string> {
  id: Id;
  category: UnitCategory;
  symbol: string;
  name: string;
  /** One of this unit in metres, grams, kelvins, litres or metres a second. */
  size: Ratio;
  /** How many of this unit its zero lies above absolute zero. */
  offset: Ratio;
  /** Other words that people call it by. */
  keywords: string;
}

const unitOf =
  (category: UnitCategory) =>
  <Id extends string>(
    id: Id,
    symbol: string,
    name: string,
    definition: string,
    keywords = '',
    offset = '0',
  ): Unit<Id> => ({
    id,
    category,
    symbol,
    name,
    size: definition.split('/').map(ratioOfPlain).reduce(over),
    offset: ratioOfPlain(offset),
    keywords,
  });

const length = unitOf('length');
const weight = unitOf('weight');
const temperature = unitOf('temperature');
const volume = unitOf('volume');
const speed = unitOf('speed');

/** Each size is the unit's exact legal definition. */
export const UNIT_TABLE = [
  length('mm', 'mm', 'Millimetre', '0.001', 'millimeter'),
  length('cm', 'cm', 'Centimetre', '0.01', 'centimeter'),
  length('m', 'm', 'Metre', '1', 'meter'),
  length('km', 'km', 'Kilometre', '1000', 'kilometer'),
  length('in', 'in', 'Inch', '0.0254', '"'),
  length('ft', 'ft', 'Foot', '0.3048', "feet '"),
  length('yd', 'yd', 'Yard', '0.9144'),
  length('mi', 'mi', 'Mile', '1609.344'),
  weight('g', 'g', 'Gram', '1', 'gramme'),
  weight('kg', 'kg', 'Kilogram', '1000', 'kilo kilogramme'),
  weight('t', 't', 'Tonne', '1000000', 'metric ton'),
  weight('oz', 'oz', 'Ounce', '453.59237/16'),
  weight('lb', 'lb', 'Pound', '453.59237'),
  weight('st', 'st', 'Stone', '6350.29318'),
  temperature('c', '°C', 'Celsius', '1', 'centigrade degree', '273.15'),
  temperature('f', '°F', 'Fahrenheit', '5/9', 'degree', '459.67'),
  temperature('k', 'K', 'Kelvin', '1'),
  volume('ml', 'mL', 'Millilitre', '0.001', 'milliliter cc'),
  volume('l', 'L', 'Litre', '1', 'liter'),
  volume(
    'us-floz',
    'US fl oz',
    'US fluid ounce',
    '3.785411784/128',
    'floz american',
  ),
  volume('us-cup', 'US cup', 'US cup', '3.785411784/16', 'american'),
  volume('us-gal', 'US gal', 'US gallon', '3.785411784', 'american'),
  volume('uk-pint', 'UK pint', 'UK pint', '4.54609/8', 'pt imperial british'),
  volume('uk-gal', 'UK gal', 'UK gallon', '4.54609', 'imperial british'),
  speed('m/s', 'm/s', 'Metre per second', '1', 'meter mps'),
  speed('km/h', 'km/h', 'Kilometre per hour', '1000/3600', 'kilometer kph kmh'),
  speed('mph', 'mph', 'Mile per hour', '1609.344/3600'),
  speed('kn', 'kn', 'Knot', '1852/3600', 'kt'),
];

export type UnitId = (typeof UNIT_TABLE)[number]['id'];

export const findUnit = (id: string): Unit<UnitId> | undefined =>
  UNIT_TABLE.find(unit => unit.id === id);

/** A full value in another unit of the same category. */
export function inUnit(value: Value, from: Unit<UnitId>, to: Unit<UnitId>) {
  if (from.category === 'temperature' && signOf(add(value, from.offset)) < 0) {
    throw new NoAnswer('Below absolute zero');
  }
  const factor = over(from.size, to.size);
  const shift = minus(times(from.offset, factor), to.offset);
  return add(multiply(value, factor), shift);
}
