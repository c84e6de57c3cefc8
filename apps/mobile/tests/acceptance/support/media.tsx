/** A phone's files and pickers, in memory. Uploads and downloads use the real server. */
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { View } from 'react-native';

import { replaceExtension } from '@/lib/file-names';

const PYTHON = path.join(__dirname, '../../../../server/.venv/bin/python');

/** Run `statements` with Pillow's `Image`, `input` on stdin, and return what goes to `output`. */
export function runPillow(statements, input = '') {
  const setup = 'import io, sys; from PIL import Image; output = sys.stdout.buffer';
  return execFileSync(PYTHON, ['-c', `${setup}; ${statements}`], { input });
}

export function createPhoto(name = 'receipt.jpg') {
  const bytes = runPillow('Image.new("RGB", (60, 40), "white").save(output, "JPEG")');
  return { name, mime: 'image/jpeg', bytes };
}

export function createPdf(name = 'invoice.pdf') {
  return { name, mime: 'application/pdf', bytes: Buffer.from('%PDF-1.4\nstartxref\n0\n%%EOF\n') };
}

function encodeMultipart(boundary, fields, file, bytes) {
  const startPart = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${startPart('file')}; filename="${file.name}"\r\nContent-Type: ${file.mime}\r\n\r\n`;
  return Buffer.concat([
    Buffer.from(fieldParts.join('') + fileHeader),
    bytes,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

export function createTestMedia() {
  const contents = new Map();
  let selection = [];

  const getUri = (file) => `file:///${file.isKept ? 'documents' : 'cache'}/${file.id}`;

  function readFile(file) {
    if (!contents.has(getUri(file))) throw new Error(`${getUri(file)} does not exist`);
    return contents.get(getUri(file));
  }

  async function writeFile(bytes, { name, mime }) {
    const file = { id: randomUUID(), name, mime, sizeBytes: bytes.length, isKept: false };
    contents.set(getUri(file), Buffer.from(bytes));
    return file;
  }

  const pickSelection = () =>
    Promise.all(selection.splice(0).map((file) => writeFile(file.bytes, file)));

  return {
    /** The bytes of every file on the phone, by URI. */
    contents,
    readFile,
    /** Set what the next picker returns. Each file is `{ name, mime, bytes }`. */
    selectFiles: (...files) => void (selection = files),

    getUri,
    writeFile,
    hasFile: async (file) => contents.has(getUri(file)),
    async keepFile(file) {
      const keptFile = { ...file, isKept: true };
      contents.set(getUri(keptFile), readFile(file));
      return keptFile;
    },
    deleteFile: async (file) => void contents.delete(getUri(file)),
    async clearCache() {
      for (const uri of contents.keys()) if (uri.includes('/cache/')) contents.delete(uri);
    },

    getCameraPermission: jest.fn(async () => 'granted'),
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(pickSelection),
    pickPhotos: jest.fn(pickSelection),
    pickDocuments: jest.fn(pickSelection),
    // Only the phone has image codecs, so the bytes stay as they are.
    convertToJpeg: jest.fn((file) =>
      writeFile(readFile(file), { name: replaceExtension(file.name, 'jpg'), mime: 'image/jpeg' }),
    ),

    postFile: jest.fn(async (file, { url, headers, fields }) => {
      const boundary = randomUUID();
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
        body: encodeMultipart(boundary, fields, file, readFile(file)),
      });
      return { status: response.status, body: await response.text() };
    }),
    shareFile: jest.fn(async () => {}),
    saveFile: jest.fn(async () => true),
    PdfView: ({ uri }) => <View accessible aria-label="PDF document" nativeID={uri} />,
  };
}
