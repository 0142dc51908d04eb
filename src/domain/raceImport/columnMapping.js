// A `mapping` gives each of IMPORT_FIELDS the index of its column, or null.
import {isDateText} from './dateCells';

// In order of preference: a file with both "Class position" and "Overall" is read by its class.
const HEADERS_BY_FIELD = {
  date: 'racedate eventdate date startdate datum fecha data',
  name: 'racename eventname race event veranstaltung rennen carrera gara name track venue',
  raceClass: 'raceclass class classname category cat division klasse categoria categorie',
  position:
    'classposition classpos position pos finishposition finish place placing result rank ' +
    'overall platz posicion',
  fieldSize:
    'fieldsize classsize field riders starters entries entrants participants outof of starter ' +
    'teilnehmer',
  raceOutcome: 'raceoutcome outcome status',
};

export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD);
export const REQUIRED_IMPORT_FIELDS = ['date', 'position'];

const normalizeHeader = header =>
  header
    .normalize('NFD')
    .toLowerCase()
    .replace(/\(.*\)|[^a-z]/g, '');

function mapKnownHeaders(headers) {
  const keys = headers.map(normalizeHeader);
  return Object.fromEntries(
    IMPORT_FIELDS.map(field => {
      const key = HEADERS_BY_FIELD[field].split(' ').find(candidate => keys.includes(candidate));
      return [field, key ? keys.indexOf(key) : null];
    }),
  );
}

export function countKnownHeaders(cells) {
  return Object.values(mapKnownHeaders(cells)).filter(index => index !== null).length;
}

/** Maps the columns by their headers. Only a date is also recognized by its content. */
export function suggestMapping({headers, rows}) {
  const mapping = mapKnownHeaders(headers);
  const dateIndex = rows[0].cells.findIndex(isDateText);
  return mapping.date === null && dateIndex !== -1
    ? assignColumn(mapping, 'date', dateIndex)
    : mapping;
}

/** Gives `field` the column `index`, which any other field then loses. */
export function assignColumn(mapping, field, index) {
  const otherEntries = Object.entries(mapping).map(([name, value]) => [
    name,
    value === index ? null : value,
  ]);
  return {...Object.fromEntries(otherEntries), [field]: index};
}
