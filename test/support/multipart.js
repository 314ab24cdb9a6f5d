/**
 * Returns the bytes before and after the content of the part `fileField` in a multipart body with
 * the text `fields`. FormData is no option: jest-expo replaces it with React Native's.
 */
const encodeMultipartFrame = (boundary, fields, fileField = 'file') => {
  const createHeader = disposition =>
    `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${createHeader(`name="${name}"`)}${value}\r\n`,
  );
  const fileHeader = createHeader(`name="${fileField}"; filename="upload"`);
  return {
    head: Buffer.from(textParts.join('') + fileHeader),
    tail: Buffer.from(`\r\n--${boundary}--\r\n`),
  };
};

module.exports = {encodeMultipartFrame};
