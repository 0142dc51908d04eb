// Decodes the few FIT fields that Roost uses. A power loss mid-ride leaves a file with a wrong
// size and no CRC, so decoding ignores both and stops at the first message that it cannot read.

const MIN_HEADER_SIZE = 12;
const CRC_SIZE = 2;
const SIGNATURE = '.FIT';
const COMPRESSED_HEADER_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const TIMESTAMP_FIELD_NUMBER = 253;

/** By global message number: the list that receives the message, and its fields by number. */
const MESSAGE_TYPES = {
  0: {listName: 'fileIds', fieldNames: {0: 'type'}},
  18: {
    listName: 'sessions',
    fieldNames: {
      2: 'startTime',
      7: 'elapsedMs',
      8: 'timerMs',
      9: 'distanceCm',
      16: 'avgHr',
      22: 'ascentM',
    },
  },
  20: {
    listName: 'records',
    fieldNames: {
      0: 'latitude',
      1: 'longitude',
      2: 'altitude',
      3: 'heartRate',
      5: 'distanceCm',
      78: 'enhancedAltitude',
    },
  },
  21: {listName: 'events', fieldNames: {0: 'event', 1: 'eventType'}},
};

/** By base type number: enum, uint8, uint16, sint32 and uint32. */
const BASE_TYPES = {
  0: {size: 1, getterName: 'getUint8', invalidValue: 0xff},
  2: {size: 1, getterName: 'getUint8', invalidValue: 0xff},
  4: {size: 2, getterName: 'getUint16', invalidValue: 0xffff},
  5: {size: 4, getterName: 'getInt32', invalidValue: 0x7fffffff},
  6: {size: 4, getterName: 'getUint32', invalidValue: 0xffffffff},
};

export function hasFitHeader(bytes, offset = 0) {
  const signature = String.fromCharCode(...bytes.subarray(offset + 8, offset + MIN_HEADER_SIZE));
  return bytes[offset] >= MIN_HEADER_SIZE && signature === SIGNATURE;
}

/** Reads the definition whose content starts at `start`. A truncated one ends past `bytes`. */
function readDefinition(bytes, start) {
  const readByte = index => bytes[index] ?? 0;
  const isLittleEndian = readByte(start + 1) === 0;
  const [lowIndex, highIndex] = isLittleEndian ? [2, 3] : [3, 2];
  const type = MESSAGE_TYPES[readByte(start + lowIndex) + 256 * readByte(start + highIndex)];
  const fields = [];
  let messageSize = 0;
  let end = start + 5;
  for (let count = readByte(start + 4); count > 0; count -= 1, end += 3) {
    const fieldNumber = readByte(end);
    const name =
      fieldNumber === TIMESTAMP_FIELD_NUMBER ? 'timestamp' : type?.fieldNames[fieldNumber];
    const baseType = BASE_TYPES[readByte(end + 2) & 0x1f];
    if (name && baseType?.size <= readByte(end + 1)) {
      fields.push({name, offset: messageSize, ...baseType});
    }
    messageSize += readByte(end + 1);
  }
  if (bytes[start - 1] & DEVELOPER_FIELDS_FLAG) {
    const developerFieldCount = readByte(end);
    end += 1;
    for (let count = developerFieldCount; count > 0; count -= 1, end += 3) {
      messageSize += readByte(end + 1);
    }
  }
  return {listName: type?.listName, isLittleEndian, fields, messageSize, end};
}

function readMessage(view, start, {fields, isLittleEndian}) {
  const message = {};
  for (let index = 0; index < fields.length; index += 1) {
    const field = fields[index];
    const value = view[field.getterName](start + field.offset, isLittleEndian);
    if (value !== field.invalidValue) {
      message[field.name] = value;
    }
  }
  return message;
}

/** Appends the messages between the offsets `start` and `end` to the lists of `messages`. */
function readMessages({bytes, view, start, end, messages}) {
  const definitions = [];
  let timestamp = 0;
  let offset = start;
  while (offset < end) {
    const header = bytes[offset];
    const isCompressed = header & COMPRESSED_HEADER_FLAG;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    offset += 1;
    if (!isCompressed && header & DEFINITION_FLAG) {
      definitions[localType] = readDefinition(bytes, offset);
      offset = definitions[localType].end;
      continue;
    }
    const definition = definitions[localType];
    if (!definition || offset + definition.messageSize > end) {
      return;
    }
    const message = readMessage(view, offset, definition);
    if (isCompressed) {
      // The header holds the low five bits of the timestamp.
      message.timestamp = timestamp + ((header - timestamp) & 0x1f);
    }
    timestamp = message.timestamp ?? timestamp;
    messages[definition.listName]?.push(message);
    offset += definition.messageSize;
  }
}

/** Returns the `{fileIds, sessions, records, events}` of every FIT file chained in `bytes`. */
export function decodeFitMessages(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const messages = {fileIds: [], sessions: [], records: [], events: []};
  let offset = 0;
  while (hasFitHeader(bytes, offset)) {
    const start = offset + bytes[offset];
    const dataSize = view.getUint32(offset + 4, true) || Infinity;
    const end = Math.min(start + dataSize, bytes.length);
    readMessages({bytes, view, start, end, messages});
    offset = end + CRC_SIZE;
  }
  return messages;
}
