import { act, screen, waitFor } from '@testing-library/react-native';

import { expectText, openApp, press } from './support/app';
import { attachFiles, createExpense, fillExpenseForm, listExpenses } from './support/expenses';
import { createPdf, createPhoto, runPillow } from './support/media';
import { API_URL, createClass } from './support/server';

async function openExpenseForm() {
  const school = await createClass();
  const { adapters } = await openApp(school.treasurer);
  await fillExpenseForm();
  return { school, adapters, media: adapters.media };
}

/** Resolve to the format and size of the only expense's only attachment, as stored. */
async function describeStoredImage(school) {
  const [{ attachments }] = await listExpenses(school);
  const response = await fetch(`${API_URL}/files/${attachments[0].fileKey}`, {
    headers: { Authorization: `Bearer ${school.treasurer.token}` },
  });
  const statements =
    'image = Image.open(io.BytesIO(sys.stdin.buffer.read())); print(image.format, image.size)';
  return runPillow(statements, Buffer.from(await response.arrayBuffer()))
    .toString()
    .trim();
}

test('a failed upload and a retry give one expense with one photo', async () => {
  const { school, adapters, media } = await openExpenseForm();
  const postFile = media.postFile.getMockImplementation();
  media.postFile.mockImplementationOnce(async (...args) => {
    await postFile(...args);
    throw new Error('The response was lost');
  });

  await attachFiles(adapters, 'Choose from gallery');
  await press('Save expense');

  await expectText('420.00 PLN');
  expect(media.postFile).toHaveBeenCalledTimes(2);
  expect(await listExpenses(school)).toMatchObject([{ attachments: [{ name: 'receipt.jpg' }] }]);
});

test('a HEIC photo is stored as the JPEG that the phone made of it', async () => {
  const { school, adapters, media } = await openExpenseForm();
  const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  const jpeg = createPhoto('IMG_1.jpg');
  media.convertToJpeg.mockImplementation(() => media.writeFile(jpeg.bytes, jpeg));

  await attachFiles(adapters, 'Choose a file', [{ name: 'IMG_1.HEIC', mime: 'image/heic', bytes }]);
  await press('Save expense');

  await expectText('420.00 PLN');
  expect(await describeStoredImage(school)).toBe('JPEG (60, 40)');
});

test('a JPEG with EXIF orientation 6 is stored upright', async () => {
  const { school, adapters } = await openExpenseForm();
  const bytes = runPillow(
    'exif = Image.Exif(); exif[274] = 6; Image.new("RGB", (60, 40)).save(output, "JPEG", exif=exif)',
  );

  await attachFiles(adapters, 'Choose from gallery', [{ ...createPhoto(), bytes }]);
  await press('Save expense');

  await expectText('420.00 PLN');
  expect(await describeStoredImage(school)).toBe('JPEG (40, 60)');
});

test.each([
  [
    'a wrong type',
    [{ name: 'list.txt', mime: 'text/plain', bytes: Buffer.from('Paints') }],
    '“list.txt” is not a photo or a PDF.',
  ],
  [
    'an oversize file',
    [{ ...createPdf(), bytes: Buffer.alloc(15 * 1024 * 1024 + 1) }],
    '“invoice.pdf” is larger than 15 MB.',
  ],
  [
    'an eleventh attachment',
    Array.from({ length: 11 }, (_, index) => createPdf(`${index + 1}.pdf`)),
    '“11.pdf” was not added: the limit is 10 attachments.',
  ],
])('%s is named at once, and the form is kept', async (_cause, files, expectedMessage) => {
  const { adapters } = await openExpenseForm();

  await attachFiles(adapters, 'Choose a file', files);

  await expectText(expectedMessage);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paints');
});

test('the server’s refusal of a damaged PDF keeps the form', async () => {
  const { school, adapters } = await openExpenseForm();

  await attachFiles(adapters, 'Choose a file', [
    { ...createPdf(), bytes: Buffer.from('%PDF-1.4') },
  ]);
  await press('Save expense');

  expect(await screen.findByText(/damaged|corrupt/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paints');
  expect(await listExpenses(school)).toEqual([]);
});

test('the camera’s reason is shown first, and a denial offers the gallery', async () => {
  const { adapters, media } = await openExpenseForm();
  media.getCameraPermission.mockResolvedValue('askable');
  media.requestCameraPermission.mockResolvedValue(false);

  await attachFiles(adapters, 'Take a photo');
  await expectText(/^The camera is used only/);
  expect(media.requestCameraPermission).not.toHaveBeenCalled();
  await press('Continue');
  await expectText(/^Skarbik has no access to the camera/);
  await press('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Open receipt.jpg' })).toBeOnTheScreen();
});

test('an upload shows its progress', async () => {
  const school = await createClass();
  const { id } = await createExpense(school);
  const { adapters } = await openApp(school.treasurer, { location: `/expense/${id}/edit` });
  adapters.media.postFile.mockImplementation((_file, { onProgress }) => {
    onProgress(0.4);
    return new Promise(() => {});
  });

  await attachFiles(adapters, 'Choose from gallery');
  await press('Save');

  const progressBar = await screen.findByLabelText('Uploading receipt.jpg');
  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
});

test('downloads are deleted when the session ends', async () => {
  const school = await createClass();
  const { id } = await createExpense(school, { files: [createPdf()] });
  const { adapters, services } = await openApp(school.treasurer, { location: `/expense/${id}` });
  await press('Open invoice.pdf');
  await screen.findByLabelText('PDF document');
  expect(adapters.media.contents.size).toBe(1);

  await act(async () => services.session.setState({ session: null }));

  await waitFor(() => expect(adapters.media.contents.size).toBe(0));
});
