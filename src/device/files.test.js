import fs from 'node:fs';
import path from 'node:path';
import { phone } from '../../tests/native/phone.js';
import { pickSpreadsheet, saveFile, shareFile } from './files';

const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
const name = "Bodega #2 100% d'Ñuñoa %41 2027-01-06.xlsx";
const file = { name, mimeType: 'application/zip', bytes };

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => phone.setPlatform(platform));

  test('a picked file tells its size first, reads twice and leaves no copy', async () => {
    phone.nextDocument = { name, bytes };
    const picked = await pickSpreadsheet();
    expect(picked).toMatchObject({ name, size: 256 });
    expect(await picked.read()).toEqual(bytes);
    expect(await picked.read()).toEqual(bytes);
    expect(phone.scratchFiles()).toEqual([]);
  });

  test('an empty file reads as no bytes', async () => {
    phone.nextDocument = { name, bytes: new Uint8Array(0) };
    expect(await (await pickSpreadsheet()).read()).toHaveLength(0);
  });

  test('a file of unknown size is measured', async () => {
    phone.nextDocument = { name, bytes, size: null };
    expect((await pickSpreadsheet()).size).toBe(256);
  });

  test('sharing and saving keep an awkward name and every byte', async () => {
    expect(await shareFile(file)).toBe(true);
    expect(await saveFile(file)).toBe(true);
    expect(phone.shared).toEqual([file]);
    expect(phone.saved).toEqual([file]);
  });

  test('dismissing a sheet is not an error', async () => {
    phone.dismissSheets = true;
    expect(await pickSpreadsheet()).toBeNull();
    expect(await shareFile(file)).toBe(false);
    expect(await saveFile(file)).toBe(false);
  });

  test('a full disk is reported by code, and nothing is shared', async () => {
    phone.diskFull = true;
    phone.nextDocument = { name, bytes };
    const notWritten = { code: 'fileNotWritten' };
    await expect(shareFile(file)).rejects.toMatchObject(notWritten);
    await expect(saveFile(file)).rejects.toMatchObject(notWritten);
    await expect((await pickSpreadsheet()).read()).rejects.toMatchObject({
      code: 'fileNotRead',
    });
    expect(phone.shared).toEqual([]);
  });
});

test('old exports are cleared, and those that may still be read stay', async () => {
  await shareFile({ ...file, name: 'old.xlsx' });
  const lastMonth = Date.now() / 1000 - 30 * 24 * 60 * 60;
  fs.utimesSync(path.dirname(phone.scratchFiles()[0]), lastMonth, lastMonth);
  await shareFile({ ...file, name: 'new.xlsx' });
  await shareFile({ ...file, name: 'new.xlsx' });
  expect(phone.scratchFiles().map(each => path.basename(each))).toEqual([
    'new.xlsx',
    'new.xlsx',
  ]);
});
