// The simulator encodes with Node's Buffer and shares no codec with the client that it checks.

export const join = (...parts) => Buffer.concat(parts.flat(Infinity));
export const zeros = byteCount => Buffer.alloc(byteCount);
export const u8 = value => Buffer.from([value]);

export const u16 = value => {
  const buffer = Buffer.alloc(2);
  buffer.writeUInt16LE(value);
  return buffer;
};

export const u32 = value => {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32LE(value);
  return buffer;
};

export const u64 = value => {
  const buffer = Buffer.alloc(8);
  buffer.writeBigUInt64LE(BigInt(value));
  return buffer;
};

export const encodeArray = (encodeElement, values) =>
  join(
    u32(values.length),
    values.map(value => encodeElement(value)),
  );

export const encodeString = text =>
  text ? join(u8(text.length + 1), Buffer.from(`${text}\0`, 'utf16le')) : u8(0);

export const encodeDate = timeMs =>
  encodeString(
    new Date(timeMs).toISOString().replace(/[-:]/g, '').slice(0, 15),
  );

export const readParameters = buffer =>
  Array.from({length: buffer.length / 4}, (_, index) =>
    buffer.readUInt32LE(index * 4),
  );
