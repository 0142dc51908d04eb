// An XML file is split at its start tags and parsed one small element at a time. A tree of a whole
// recording would take eight times the file's size, and one damaged point would lose all the others.
import {parse} from 'txml/txml';

const PARSE_OPTIONS = {parseNode: true, selfClosingTags: []};
const TAG_NAME_TERMINATORS = ' \t\r\n>';
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?$/;

export function removeComments(text) {
  const [start, ...parts] = text.split('<!--');
  return start + parts.map(part => part.slice(part.indexOf('-->') + '-->'.length)).join('');
}

/** Returns the text from each start tag named `tagName` up to the next one. */
export function splitAtTag(text, tagName) {
  const tag = `<${tagName}`;
  const startIndexes = [];
  for (let index = text.indexOf(tag); index >= 0; index = text.indexOf(tag, index + 1)) {
    if (TAG_NAME_TERMINATORS.includes(text[index + tag.length])) {
      startIndexes.push(index);
    }
  }
  return startIndexes.map((startIndex, index) => text.slice(startIndex, startIndexes[index + 1]));
}

function parseElement(text, options) {
  // txml treats these two as HTML, and never returns if their end tag is missing.
  if (text.includes('<script') || text.includes('<style')) {
    return null;
  }
  try {
    return parse(text, options);
  } catch {
    return null;
  }
}

/** Lists the complete, well-formed elements named `tagName`, parsing each only when it is reached. */
export function* iterateElements(text, tagName, {decodeEntities = false} = {}) {
  const options = {...PARSE_OPTIONS, decodeEntities};
  const endTag = `</${tagName}`;
  for (const part of splitAtTag(text, tagName)) {
    const endIndex = part.indexOf(endTag);
    const element = endIndex > 0 && parseElement(part.slice(0, endIndex), options);
    if (element) {
      yield element;
    }
  }
}

/** Returns a Map from the local name of each descendant of `element` to its text. */
export function collectTexts(element, texts = new Map()) {
  element.children.forEach(child => {
    if (typeof child === 'string') {
      texts.set(element.tagName.slice(element.tagName.indexOf(':') + 1), child);
    } else {
      collectTexts(child, texts);
    }
  });
  return texts;
}

/** Returns NaN for a missing or empty `text`. Some exporters write a decimal comma. */
export function parseNumber(text) {
  return text ? Number(text.replace(',', '.')) : NaN;
}

/** Returns NaN unless `text` is an ISO 8601 time. One without an offset is UTC in GPX and TCX. */
export function parseTimeMs(text = '') {
  const match = TIME_PATTERN.exec(text);
  return match ? Date.parse(`${match[1]}T${match[2]}${match[3] ?? 'Z'}`) : NaN;
}
