import {createFileService} from './createFileService';

const BYTES = new Uint8Array([0, 255, 16]);
const BYTES_BASE64 = 'AP8Q';

let fileSystem;
let share;
let pick;
let files;

function shareFile(fileName) {
  return files.shareFile({fileName, mimeType: 'image/png', bytes: BYTES});
}

beforeEach(() => {
  fileSystem = {
    TemporaryDirectoryPath: '/app/tmp/',
    writeFile: jest.fn(),
    readFile: jest.fn(async () => BYTES_BASE64),
  };
  share = {open: jest.fn(async () => ({success: true}))};
  pick = jest.fn(async () => [
    {uri: 'file:///app/tmp/My%20rings.csv', name: 'My rings.csv', size: 3},
  ]);
  files = createFileService(fileSystem, share, {
    pick,
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  });
});

describe('shareFile', () => {
  it.each([
    ['card.png', '/app/tmp/card.png'],
    ['../5/10.png', '/app/tmp/..-5-10.png'],
  ])('writes %s to %s', async (fileName, expectedPath) => {
    await shareFile(fileName);

    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      expectedPath,
      BYTES_BASE64,
      'base64',
    );
  });

  it('percent-encodes the file name in the shared URL', async () => {
    await shareFile('100% #1.png');

    expect(share.open).toHaveBeenCalledWith(
      expect.objectContaining({url: 'file:///app/tmp/100%25%20%231.png'}),
    );
  });

  it.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('converts success %s to %s', async (success, expected) => {
    share.open.mockResolvedValue({success});

    expect(await shareFile('card.png')).toBe(expected);
  });
});

describe('pickFile', () => {
  it('returns the name and size', async () => {
    expect(await files.pickFile()).toMatchObject({
      fileName: 'My rings.csv',
      byteCount: 3,
    });
  });

  it('reads nothing until readBytes is called', async () => {
    await files.pickFile();

    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  it('reads the bytes from the percent-decoded path', async () => {
    const contentsByPath = {'file:///app/tmp/My rings.csv': BYTES_BASE64};
    fileSystem.readFile.mockImplementation(async path => contentsByPath[path]);

    const file = await files.pickFile();

    expect(await file.readBytes()).toEqual(BYTES);
  });

  it('resolves to cancelled when the user dismisses the picker', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pickFile()).toBe('cancelled');
  });

  it('rejects a file of unknown size', async () => {
    pick.mockResolvedValue([{name: 'a.csv', size: null, error: 'no access'}]);

    await expect(files.pickFile()).rejects.toThrow('no access');
  });
});
