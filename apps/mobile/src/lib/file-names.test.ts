import { parseFileName, replaceExtension, sanitizeFileName } from './file-names';

test.each([
  ['Paragon żółw.jpg', 'Paragon żółw.jpg'],
  ['K/2027/0007.pdf', 'K_2027_0007.pdf'],
  ['../100%.pdf', '_100_.pdf'],
  ['..', '_'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(76)}.pdf`],
])('sanitizeFileName makes one path segment of %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test.each([
  ['IMG_1.v2.HEIC', 'IMG_1.v2.jpg'],
  ['scan', 'scan.jpg'],
])('replaceExtension turns %s into %s', (name, expectedName) => {
  expect(replaceExtension(name, 'jpg')).toBe(expectedName);
});

test.each([
  ['attachment; filename="report 3B.pdf"', 'report 3B.pdf'],
  ["attachment; filename*=utf-8''3%C4%85%20%C5%BB%C3%B3%C5%82wie.csv", '3ą Żółwie.csv'],
])('parseFileName reads %s', (header, expectedName) => {
  expect(parseFileName(header)).toBe(expectedName);
});
