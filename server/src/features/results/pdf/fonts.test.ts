import { buffer } from 'node:stream/consumers';
import { FONT_FILES, reportFonts } from './fonts';
import { fullWidth, Sheet } from './sheet';

async function printedWith(fonts) {
  const sheet = new Sheet(fonts, { info: { CreationDate: new Date(0) } });
  const text = 'Ферритин <0,50 µg/L, Әлия, Անի, AVA office';
  sheet.write(fullWidth([text, { size: 10 }], [text, { size: 12, weight: 'bold' }]));
  sheet.doc.end();
  return (await buffer(sheet.doc)).toString('latin1');
}

test('remembered words print, time after time, as with fonts that pdfkit loads itself', async () => {
  const plain = await printedWith(FONT_FILES);
  expect(await printedWith(reportFonts())).toBe(plain);
  expect(await printedWith(reportFonts())).toBe(plain);
});
